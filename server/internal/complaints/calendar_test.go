package complaints_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCalendarShowsVisitToItsHouseholdAndManagersOnly(t *testing.T) {
	f := newFixture(t)

	f.scheduleVisit(12).RequireSuccess()

	assert.Equal(t, []string{"2027-03-12 " + f.path}, f.resident.ListCalendarLinks())
	assert.Len(t, f.manager.ListCalendarLinks(), 1)
	assert.Empty(t, f.NewResident("102", "301").ListCalendarLinks())
	assert.Empty(t, f.NewComplex().NewManager().ListCalendarLinks())
}
