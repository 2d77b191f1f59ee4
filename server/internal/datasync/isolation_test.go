package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apitest"
	"rundum/server/internal/datasync"
)

var ownersChange = apitest.NewWaterUpsert(apitest.RowID, 5, 250)

// startTwoUsers returns two accounts on one server. The first has pushed ownersChange.
func startTwoUsers(t *testing.T) (owner, otherUser apitest.Client) {
	t.Helper()
	server := apitest.StartServer(t)
	owner = server.CreateAccount(t, apitest.Email)
	owner.PushChanges(t, ownersChange)
	return owner, server.CreateAccount(t, apitest.OtherEmail)
}

func TestUserCannotPullRowsOfAnother(t *testing.T) {
	_, otherUser := startTwoUsers(t)

	assert.Equal(t, datasync.Page{Changes: []datasync.Change{}}, otherUser.PullPage(t, 0))
}

func TestUserCannotReadRowOfAnotherThroughAConflict(t *testing.T) {
	_, otherUser := startTwoUsers(t)

	actual := otherUser.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 500))

	assert.Equal(t, []datasync.Result{{Status: "applied"}}, actual)
}

func TestUserCannotChangeRowOfAnother(t *testing.T) {
	owner, otherUser := startTwoUsers(t)

	otherUser.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 9, 500))
	otherUser.PushChanges(t, apitest.NewWaterDelete(apitest.RowID, 9))

	assertEqualJSON(t, []any{ownersChange}, owner.PullPage(t, 0).Changes)
}
