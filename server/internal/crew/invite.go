package crew

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

const (
	// Without vowels a code spells no word, which also lets the app tell a code from a search.
	inviteCodeAlphabet = "BCDFGHJKMNPQRSTVWXYZ23456789"
	inviteCodeLength   = 8
)

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	for index := range code {
		value, _ := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet)))) // rand.Reader never fails.
		code[index] = inviteCodeAlphabet[value.Int64()]
	}
	return string(code)
}

// RotateInviteCode replaces the invite code of a crew that the user owns.
func (s *Service) RotateInviteCode(ctx context.Context, userID, crewID uuid.UUID) (View, error) {
	return s.changeCrew(ctx, userID, crewID, RoleOwner, func(tx *gorm.DB, crew model.Crew) error {
		crew.InviteCode = generateInviteCode()
		return saveCrew(tx, &crew)
	})
}

// PreviewInvite returns the crew of an invite code, so that the user can decide whether to join.
func (s *Service) PreviewInvite(ctx context.Context, userID uuid.UUID, inviteCode string) (View, error) {
	if err := s.limitInviteRate(ctx, userID); err != nil {
		return View{}, err
	}
	db := s.DB.WithContext(ctx)
	view, err := findByInviteCode(db, userID, normalizeInviteCode(inviteCode))
	if err != nil {
		return View{}, err
	}
	// A removed member still knows the code.
	return view, checkNotBanned(db, view.ID, userID)
}

// JoinByInvite adds the user to the crew of an invite code.
func (s *Service) JoinByInvite(ctx context.Context, userID uuid.UUID, inviteCode string) (View, error) {
	if err := s.limitInviteRate(ctx, userID); err != nil {
		return View{}, err
	}
	inviteCode = normalizeInviteCode(inviteCode)
	return s.joinCrew(ctx, userID, func(tx *gorm.DB) (View, error) {
		if err := lockCrewRows(tx, "invite_code = ?", inviteCode); err != nil {
			return View{}, err
		}
		return findByInviteCode(tx, userID, inviteCode)
	})
}

func (s *Service) limitInviteRate(ctx context.Context, userID uuid.UUID) error {
	return s.Limiter.Allow(ctx, ratelimit.Rule{Name: "invite codes", Count: 20, Period: 10 * time.Minute}, userID.String())
}

func normalizeInviteCode(inviteCode string) string {
	return strings.ToUpper(strings.NewReplacer("-", "", " ", "").Replace(strings.TrimSpace(inviteCode)))
}

func findByInviteCode(db *gorm.DB, userID uuid.UUID, inviteCode string) (View, error) {
	var view View
	err := selectViews(db, userID).Take(&view, "crews.invite_code = ?", inviteCode).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return View{}, &apperror.Error{Kind: apperror.KindNotFound, Code: "invite_not_found", Message: "no crew has this inviteCode"}
	}
	if err != nil {
		return View{}, fmt.Errorf("find crew by invite code: %w", err)
	}
	return view, nil
}
