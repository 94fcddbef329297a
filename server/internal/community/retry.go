package community

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/platform/apperror"
)

const correctionPeriod = 10 * time.Minute

// GetCorrectionCutoff returns the earliest creation time of an item that a retry with other text may replace.
// Later, such a retry is more likely an old draft that was rewritten into something new.
func GetCorrectionCutoff(now time.Time) time.Time { return now.Add(-correctionPeriod) }

// NewIDConflict refuses a client-generated id that identifies an item which the caller may not replace.
func NewIDConflict(resource string, id uuid.UUID) error {
	return apperror.Conflict("id_in_use", "%s %s already exists and cannot be replaced", resource, id)
}

// RequireSameText refuses a retry that rewords a comment, message or reply, which its recipient may have read.
func RequireSameText(resource string, id uuid.UUID, storedText, retriedText string) error {
	if storedText != strings.TrimSpace(retriedText) {
		return NewIDConflict(resource, id)
	}
	return nil
}
