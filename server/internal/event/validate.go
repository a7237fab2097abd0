package event

import (
	"fmt"
	"time"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/validate"
)

const (
	maxTitleLength       = 80
	maxMeetLabelLength   = 80
	maxDescriptionLength = 1000
	maxYearsAhead        = 5
)

// normalizeDetails trims the texts of details, and checks the rules that the OpenAPI schema cannot.
func normalizeDetails(details *model.EventDetails) error {
	var err error
	if details.Title, err = validate.Line("title", details.Title, 1, maxTitleLength); err != nil {
		return err
	}
	if details.MeetLabel, err = validate.Line("meetLabel", details.MeetLabel, 0, maxMeetLabelLength); err != nil {
		return err
	}
	if details.Description, err = validate.Text("description", details.Description, 0, maxDescriptionLength); err != nil {
		return err
	}
	if details.Visibility == model.EventVisibilityCrew && details.CrewID == nil {
		return apperror.Invalid("crewId", "is required when visibility is crew")
	}
	_, err = validate.TimeZone("timeZone", details.TimeZone)
	return err
}

func validateStart(startAt, now time.Time) error {
	if !startAt.After(now) {
		return apperror.Invalid("startAt", "must be in the future")
	}
	if startAt.After(now.AddDate(maxYearsAhead, 0, 0)) {
		return apperror.Invalid("startAt", fmt.Sprintf("must be within %d years", maxYearsAhead))
	}
	return nil
}
