// Package keyset pages through rows that are ordered by a time and an ID, both descending.
package keyset

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
)

// PageSize is the length of a full page. Select one row more, so that CutPage can tell the last page.
const PageSize = 50

// LimitClause selects the rows that CutPage needs. It is a literal, so that a generic plan knows it.
var LimitClause = " LIMIT " + strconv.Itoa(PageSize+1)

// FirstPosition precedes every row.
var FirstPosition = Position{At: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

var errInvalidCursor = apperror.NewInvalid("cursor", "This list is out of date. Pull down to refresh it.")

// Position is the exclusive upper bound of a page: compare it with (time, id) < (At, ID).
type Position struct {
	At time.Time
	ID uuid.UUID
}

// ParseCursor returns the Position that CutPage encoded. A nil or empty cursor is FirstPosition.
func ParseCursor(cursor *string) (Position, error) {
	if cursor == nil || *cursor == "" {
		return FirstPosition, nil
	}
	timeText, idText, _ := strings.Cut(*cursor, "_")
	at, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return Position{}, errInvalidCursor
	}
	return Position{At: at, ID: id}, nil
}

// CutPage returns the first PageSize rows, and the cursor of the next page if rows has more.
func CutPage[Row any](rows []Row, getPosition func(Row) Position) (page []Row, nextCursor *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	last := getPosition(rows[PageSize-1])
	return rows[:PageSize], new(last.At.UTC().Format(time.RFC3339Nano) + "_" + last.ID.String())
}
