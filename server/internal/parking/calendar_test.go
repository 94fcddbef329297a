package parking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCalendarShowsVisitorToItsHouseholdOnly(t *testing.T) {
	server, resident := newServer(t)

	pass := createPass(resident, buildPassInput("12가3456", 12))

	assert.Equal(t, []string{"2027-03-12 /visitors/" + pass.ID.String()}, resident.ListCalendarLinks())
	assert.Empty(t, server.NewResident("102", "301").ListCalendarLinks())
}

func TestCalendarOmitsRepeatingPass(t *testing.T) {
	_, resident := newServer(t)

	createPass(resident, buildRepeatInput(24))

	assert.Empty(t, resident.ListCalendarLinks())
}
