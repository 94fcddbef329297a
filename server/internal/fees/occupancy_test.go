package fees_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

// changeover is a unit whose household changed on 10 March, with statements from February to April.
type changeover struct {
	server                     *testutil.Server
	manager, previous, current *testutil.Client
}

func newChangeover(t *testing.T) changeover {
	server := testutil.NewServer(t)
	manager, previous := server.NewManager(), server.NewResident("101", "101")
	server.MoveOut(previous)
	current := server.NewResident("101", "101")
	for _, month := range []string{"2027-02", "2027-03", "2027-04"} {
		publishFile(manager, month, "동,호,일반관리비,장기수선충당금,미납액,납기내\n101,101,1000,200,50,1250")
	}
	return changeover{server, manager, previous, current}
}

func TestNewHouseholdReceivesNothingOfThePreviousOccupant(t *testing.T) {
	t.Parallel()
	unit := newChangeover(t)

	statements := listStatements(unit.current)

	assert.Equal(t, []string{"2027-04", "2027-03"}, listMonths(statements))
	assert.Nil(t, statements[1].Summary.Difference)
	assert.NotContains(t, unit.current.ListNotificationLinks(), "/fees/2027-02")
}

func TestEarlierMoveInDateDoesNotExposeThePreviousOccupant(t *testing.T) {
	t.Parallel()
	unit := newChangeover(t)

	unit.server.ExecuteSQL(`UPDATE households SET move_in_date = '2026-01-01' WHERE id = $1`, unit.current.HouseholdID)

	statements := listStatements(unit.current)
	assert.Equal(t, []string{"2027-04", "2027-03"}, listMonths(statements))
	assert.Nil(t, statements[1].Arrears)
}

func TestArrearsAreHiddenInTheChangeoverMonthOnly(t *testing.T) {
	t.Parallel()
	statements := listStatements(newChangeover(t).current)

	assert.Equal(t, []*int64{new(int64(50)), new(int64(1250))}, []*int64{statements[0].Arrears, statements[0].AmountDue})
	assert.Equal(t, []*int64{nil, nil}, []*int64{statements[1].Arrears, statements[1].AmountDue})
}

func TestStatementBelongsToTheOccupantOnTheLastDay(t *testing.T) {
	t.Parallel()
	for moveDate, expectedCount := range map[time.Time]int{
		time.Date(2027, 3, 31, 12, 0, 0, 0, testutil.Seoul): 1,
		time.Date(2027, 4, 1, 0, 0, 0, 0, testutil.Seoul):   0,
	} {
		server := testutil.NewServer(t)
		server.SetTime(moveDate)
		server.MoveOut(server.NewResident("101", "101"))

		publishFile(server.NewManager(), "2027-03", header+"101,101,1000")

		assert.Len(t, listStatements(server.NewResident("101", "101")), expectedCount, moveDate)
	}
}

func TestTransferredHouseholdDoesNotSeeEarlierMonthsOfItsNewUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	publishFile(server.NewManager(), "2027-02", header+"102,101,1000")

	server.TransferHousehold(resident, "102", "101")

	assert.Empty(t, listStatements(resident))
}

func TestCertificateMarksTheMoveInMonthAsPartial(t *testing.T) {
	t.Parallel()
	certificate := testutil.Decode[api.RepairReserveCertificate](newChangeover(t).current.Get("/fee-certificate"))

	assert.Equal(t, []api.RepairReserveMonth{{Month: "2027-03", Amount: 200, Partial: true}, {Month: "2027-04", Amount: 200}}, certificate.Months)
	assert.EqualValues(t, 400, certificate.Total)
}

func TestManagerIssuesTheCertificateAfterMoveOut(t *testing.T) {
	t.Parallel()
	unit := newChangeover(t)

	certificate := testutil.Decode[api.RepairReserveCertificate](unit.manager.Get("/fee-certificates/" + unit.previous.HouseholdID.String()))

	assert.Equal(t, []api.RepairReserveMonth{{Month: "2027-02", Amount: 200}, {Month: "2027-03", Amount: 200, Partial: true}}, certificate.Months)
	assert.Equal(t, []string{"홍길동"}, certificate.MemberNames)
}

func TestCertificateOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	unit := newChangeover(t)

	unit.server.NewComplex().NewManager().Get("/fee-certificates/" + unit.current.HouseholdID.String()).RequireNotFound()
}

func TestManagerSeesEveryOccupantOfAUnit(t *testing.T) {
	t.Parallel()
	unitFees := testutil.Decode[api.UnitFees](newChangeover(t).manager.Get("/unit-fees?building=101&number=0101"))

	assert.Equal(t, []string{"2027-04", "2027-03", "2027-02"}, listMonths(unitFees.Statements))
	assert.Len(t, unitFees.Households, 2)
}
