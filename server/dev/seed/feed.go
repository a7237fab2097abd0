package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/feed"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const (
	maxPostCount = 64
	shareDelay   = 3 * time.Minute
	// reactionPeriod is how long after a post its cheers and comments arrive.
	reactionPeriod = 3 * time.Hour
)

// A conversation alternates between crewmates and the post's owner, and starts with a crewmate.
type conversation []string

var bestConversations = []conversation{
	{"New best! You made that look easy.", "It did not feel easy. Thanks for the push on Wednesday.", "Coffee is on you this Saturday."},
	{"All those early mornings are paying off."},
	{"Huge. What changed?", "Sleep, mostly. And starting slower."},
}

var conversationsBySport = map[track.Mode][]conversation{
	track.ModeRun: {
		{"Those splits are so even.", "Left the music at home for once."},
		{"Saw you fly past the bakery. I did wave!"},
		{"Is the river path open again?", "All clear, just one puddle under the second bridge.", "Perfect, going tomorrow."},
		{"That is not what I call an easy pace."},
		{"Room for one more next time?", "Always. Six thirty at the fountain."},
		{"Good to see you back out there. How is the knee?", "Not a twinge."},
		{"In that headwind? Respect."},
	},
	track.ModeRide: {
		{"How was the surface?", "Dry all the way, and hardly any traffic."},
		{"Please tell me there was a pastry stop.", "Two.", "This is why we ride with you."},
		{"I am sitting on your wheel on Sunday."},
	},
	track.ModeWalk: {
		{"Any herons today?", "Three, and one very rude goose."},
		{"Rest days done right."},
	},
}

// seedFeed fills Maya's feed with the latest sessions of Dawn Patrol. Her own latest session is
// left for her to share, and the notifications about her latest post are unread.
func (s *seeder) seedFeed(ctx context.Context) error {
	if err := s.recordRecentWorkouts(ctx); err != nil {
		return err
	}
	maya, members := s.getAthlete("Maya"), s.getCrew("Dawn Patrol").members
	var readUntil time.Time
	for index, shared := range selectPostedSessions(members, maya.sessions[len(maya.sessions)-1].ID) {
		s.clock.Set(shared.EndedAt.Add(shareDelay))
		post, err := s.Services.Feed.CreatePost(ctx, shared.UserID, shared.ID)
		if err != nil {
			return fmt.Errorf("share %q: %w", shared.Title, err)
		}
		if err := s.addReactions(ctx, post, index, members); err != nil {
			return fmt.Errorf("react to %q: %w", shared.Title, err)
		}
		if shared.UserID == maya.ID && readUntil.IsZero() {
			readUntil = post.PostedAt
		}
	}
	return s.Services.Notifications.MarkRead(ctx, maya.ID, readUntil)
}

// recordRecentWorkouts gives the feed a fresh run and ride at any time of day.
func (s *seeder) recordRecentWorkouts(ctx context.Context) error {
	courses, err := loadCourses()
	if err != nil {
		return err
	}
	for _, recent := range []struct {
		firstName string
		age       time.Duration
		workout   workout
	}{
		{"Theo", 170 * time.Minute, workout{mode: track.ModeRide, routeName: harbourHalf, paceFactor: 0.46, titles: []string{"Tailwind all the way home"}}},
		{"Amara", 100 * time.Minute, workout{mode: track.ModeRun, routeName: twoBridges, paceFactor: 0.86, titles: []string{"Two bridges, flat out"}}},
	} {
		scheduled := scheduledWorkout{recent.workout, s.now.Add(-recent.age).Truncate(time.Minute), model.SessionPublic}
		if err := s.recordWorkout(ctx, s.getAthlete(recent.firstName), courses[scheduled.routeName], scheduled); err != nil {
			return fmt.Errorf("record session of %s: %w", recent.firstName, err)
		}
	}
	return nil
}

// selectPostedSessions returns sessions newest first, and skips those that would repeat the route
// or the athlete of one of the two posts above them.
func selectPostedSessions(members []*athlete, excludedID uuid.UUID) []demoSession {
	var candidates, selected []demoSession
	for _, member := range members {
		candidates = append(candidates, member.sessions...)
	}
	slices.SortStableFunc(candidates, func(first, second demoSession) int { return second.EndedAt.Compare(first.EndedAt) })
	for _, candidate := range candidates {
		isRepeat := slices.ContainsFunc(selected[max(0, len(selected)-2):], func(previous demoSession) bool {
			return previous.routeName == candidate.routeName || previous.UserID == candidate.UserID
		})
		isShareable := candidate.Visibility != model.SessionPrivate && candidate.ID != excludedID
		if isShareable && !isRepeat && len(selected) < maxPostCount {
			selected = append(selected, candidate)
		}
	}
	return selected
}

func selectConversation(post feed.PostView, postIndex int) conversation {
	choices := conversationsBySport[post.Session.Sport]
	if len(post.Session.NewBests) > 0 && postIndex%2 == 0 {
		choices = bestConversations
	} else if postIndex%4 == 2 {
		return nil
	}
	return choices[postIndex%len(choices)]
}

func (s *seeder) addReactions(ctx context.Context, post feed.PostView, postIndex int, members []*athlete) error {
	maya := s.getAthlete("Maya")
	crewmates := slices.DeleteFunc(slices.Clone(members), func(member *athlete) bool {
		return member == maya || member.ID == post.Owner.ID
	})
	s.random.Shuffle(len(crewmates), func(i, j int) { crewmates[i], crewmates[j] = crewmates[j], crewmates[i] })
	cheerers := slices.Clone(crewmates[:2+s.random.IntN(6)+5*min(1, len(post.Session.NewBests))])
	if postIndex%3 == 0 && post.Owner.ID != maya.ID {
		cheerers = slices.Insert(cheerers, 0, maya)
	}
	texts := selectConversation(post, postIndex)
	interval := min(reactionPeriod, s.now.Sub(post.PostedAt)) / time.Duration(len(cheerers)+len(texts)+1)

	for _, crewmate := range cheerers {
		s.clock.Advance(interval)
		if _, err := s.Services.Feed.SetCheer(ctx, crewmate.Summary(), post.Session.ID, true); err != nil {
			return err
		}
	}
	for index, text := range texts {
		authorID := crewmates[index].ID
		if index%2 == 1 {
			authorID = post.Owner.ID
		}
		s.clock.Advance(interval)
		if _, err := s.Services.Feed.CreateComment(ctx, authorID, post.Session.ID, uuid.New(), text); err != nil {
			return err
		}
	}
	return nil
}
