// Package privacy decides who may see a user or a session, and builds what they see of it.
// A nil *model.Circle always means that the owner has no privacy zone.
package privacy

import (
	"gorm.io/gorm"
)

// Service holds the rules that need stored state: zone changes, blocks and shared sessions.
type Service struct {
	db         *gorm.DB
	zoneHooks  []ZoneHook
	blockHooks []BlockHook
}

// NewService returns a Service with no hooks.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
