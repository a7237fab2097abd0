package api_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryPrivateOperationRefusesMissingToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startExampleServer(t))
	// Listed here rather than read from the document, so that a stray "security: []" fails the test.
	publicPattern := regexp.MustCompile(`^(POST /auth/|GET /media/|GET /healthz$)`)

	for _, op := range listOperations(t) {
		if !publicPattern.MatchString(op.method + " " + op.path) {
			f.server.Anonymous().Send(op.method, f.buildRequest(op).buildURL(), nil, nil).RequireError(http.StatusUnauthorized, "unauthorized")
		}
	}
}

// acceptedForeignIDs lists the requests that succeed with another user's ID. They must still reveal
// and change nothing of that user's.
var acceptedForeignIDs = []string{
	// A name and a photo are public, and anyone can be blocked.
	"getAthlete [path.id]",
	"listAthleteSessions [path.id]",
	"blockUser [path.id]",
	"unblockUser [path.id]",

	// A repeatable deletion treats the resource as already deleted.
	"deleteComment [path.commentId]",
	"deleteCrewBan [path.userId]",
	"deletePlan [path.id]",
	"unsaveRoute [path.id]",
	"unshareRoute [path.id]",
	"unshareRoute [path.crewId]",
	"unshareRoute [path.id path.crewId]",

	// A write that was queued offline keeps a reference that no longer resolves.
	"finishSession [body.plannedRunId]",
	"finishSession [body.routeId]",
	"savePlan [body.routeId]",

	// Plan IDs are unique per user, so this creates a plan of the sender's own.
	"savePlan [path.id]",
	"savePlan [path.id body.routeId]",

	// The filter matches nothing.
	"listCrewRoutes [query.crewId]",
}

func TestEveryOperationProtectsAnotherUsersResources(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)
	target := newFixture(t, server)
	target.title = "Confidential"
	target.createAllResources()
	targetRows := readAllRows(t, server)

	for _, op := range listOperations(t) {
		for _, foreignInputs := range listIDCombinations(op) {
			name := fmt.Sprint(op.id, " ", foreignInputs)
			r := newFixture(t, server).buildRequest(op)
			for _, in := range foreignInputs {
				r.setValue(in, target.getResourceID(op, in))
			}
			rowsBefore := readAllRows(t, server)

			response := r.send()

			rowsAfter := readAllRows(t, server)
			assert.NotContains(t, string(response.Body), target.title, name)
			require.Empty(t, subtractRows(targetRows, rowsAfter), "%s changed the other user's rows", name)
			if slices.Contains(acceptedForeignIDs, name) {
				assert.True(t, isSuccess(response), "%s: %s", name, response)
				continue
			}
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, response.Status, "%s: %s", name, response)
			assert.Empty(t, subtractRows(rowsAfter, rowsBefore), "%s wrote rows", name)
			assert.Empty(t, subtractRows(rowsBefore, rowsAfter), "%s removed rows", name)
		}
	}
}

// listIDCombinations returns each ID input alone, and then all of them together.
func listIDCombinations(op operation) [][]input {
	var combinations [][]input
	for _, in := range op.inputs {
		if in.schema.Format == "uuid" {
			combinations = append(combinations, []input{in})
		}
	}
	if len(combinations) > 1 {
		combinations = append(combinations, slices.Concat(combinations...))
	}
	return combinations
}

func (f *fixture) getResourceID(op operation, in input) any {
	// The example has the ID of a comment that does not exist yet.
	if op.id == "createComment" && in.keys[0] == inBody {
		return f.getCommentID()
	}
	id := f.buildExample(op).getValue(in)
	require.NotNil(f.t, id, "the example of %s must set %s", op.id, in)
	return id
}

type rowSet map[string]bool

// readAllRows returns the text of every row in the database, once pending jobs have finished.
func readAllRows(t *testing.T, server *exampleServer) rowSet {
	t.Helper()
	server.WaitForJobs()
	var queries, texts []string
	require.NoError(t, server.DB.Raw(`
		SELECT format('SELECT %L || stored::text FROM %I AS stored', tablename, tablename)
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'`).Scan(&queries).Error)
	// The hash stands for the rest of a long row, such as a track.
	query := "SELECT left(text, 100) || md5(text) FROM (" + strings.Join(queries, " UNION ALL ") + ") AS all_rows (text)"
	require.NoError(t, server.DB.Raw(query).Scan(&texts).Error)

	rows := rowSet{}
	for _, text := range texts {
		rows[text] = true
	}
	return rows
}

func subtractRows(rows, excluded rowSet) []string {
	var difference []string
	for row := range rows {
		if !excluded[row] {
			difference = append(difference, row)
		}
	}
	return difference
}
