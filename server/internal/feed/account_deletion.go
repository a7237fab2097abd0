package feed

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// HandleAccountDeletion makes crewmates' phones reload their feeds, which no longer hold the user's
// posts, cheers or comments. It must run before the user leaves their crews.
func (s *Service) HandleAccountDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return s.publishToCrewmates(tx, userID, userID, feedChangedType, nil)
}
