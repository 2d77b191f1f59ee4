package datasync

import "encoding/json"

// Status is the outcome of one pushed change.
type Status string

// The outcomes of a pushed change.
const (
	StatusApplied    Status = "applied"
	StatusSuperseded Status = "superseded"
	StatusRejected   Status = "rejected"
)

// Result reports on one pushed change. CurrentRow is set if it was superseded, and Error if it was rejected.
type Result struct {
	Status     Status  `json:"status"`
	CurrentRow *Change `json:"currentRow,omitempty"`
	Error      string  `json:"error,omitempty"`
}

// pushedChange is a valid Change, or the reason for its rejection.
type pushedChange struct {
	Change
	err error
}

func parseChanges(encodedChanges []json.RawMessage) []pushedChange {
	changes := make([]pushedChange, len(encodedChanges))
	for index, encodedChange := range encodedChanges {
		changes[index].Change, changes[index].err = parseChange(encodedChange)
	}
	return changes
}

// shouldReplace is the conflict rule: a delete wins and is final, and otherwise only a higher updatedAt wins.
func shouldReplace(current, incoming Change) bool {
	if current.Operation == OperationDelete {
		return false
	}
	return incoming.Operation == OperationDelete || incoming.UpdatedAt > current.UpdatedAt
}

// mergeChanges applies changes in order to storedRows. It returns one result per change,
// and the final version of each row that has to be written.
func mergeChanges(storedRows []Change, changes []pushedChange) (results []Result, writes []Change) {
	currentRows := make(map[rowKey]*Change, len(changes))
	for index := range storedRows {
		currentRows[storedRows[index].getKey()] = &storedRows[index]
	}

	results = make([]Result, len(changes))
	for index, change := range changes {
		current := currentRows[change.getKey()]
		switch {
		case change.err != nil:
			results[index] = Result{Status: StatusRejected, Error: change.err.Error()}
		case current == nil || shouldReplace(*current, change.Change):
			currentRows[change.getKey()] = &changes[index].Change
			results[index].Status = StatusApplied
		case change.Operation == OperationDelete:
			results[index].Status = StatusApplied // The row is already deleted.
		default:
			results[index].Status = StatusSuperseded
		}
	}

	// A push can hold several versions of one row, so the final versions are known only now.
	for index, change := range changes {
		final := currentRows[change.getKey()]
		if final == &changes[index].Change {
			writes = append(writes, *final)
		}
		if results[index].Status == StatusSuperseded {
			results[index].CurrentRow = final
		}
	}
	return results, writes
}
