package datasync

import (
	"maps"
	"slices"
)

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
	currentRows := make(map[rowKey]Change, len(changes))
	for _, row := range storedRows {
		currentRows[row.getKey()] = row
	}

	results = make([]Result, len(changes))
	lastWriteIndexes := make(map[rowKey]int, len(changes))
	for index, change := range changes {
		key := change.getKey()
		current, exists := currentRows[key]
		switch {
		case change.err != nil:
			results[index] = Result{Status: StatusRejected, Error: change.err.Error()}
		case !exists || shouldReplace(current, change.Change):
			currentRows[key] = change.Change
			lastWriteIndexes[key] = index
			results[index] = Result{Status: StatusApplied}
		case change.Operation == OperationDelete:
			results[index] = Result{Status: StatusApplied} // The row is already deleted.
		default:
			results[index] = Result{Status: StatusSuperseded, CurrentRow: new(current)}
		}
	}

	for _, index := range slices.Sorted(maps.Values(lastWriteIndexes)) {
		writes = append(writes, changes[index].Change)
	}
	return results, writes
}
