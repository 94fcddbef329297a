package complaints_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

const reopeningPeriod = 14 * 24 * time.Hour

func (f fixture) setStatus(status api.ComplaintStatusInputStatus, note string) testutil.Response {
	return f.manager.Put(f.path+"/status", api.ComplaintStatusInput{Status: status, Note: &note})
}

func (f fixture) scheduleVisit(dayOfMarch int) testutil.Response {
	date := types.Date{Time: time.Date(2027, time.March, dayOfMarch, 0, 0, 0, 0, time.UTC)}
	return f.manager.Put(f.path+"/visit", api.ComplaintVisitInput{Date: &date})
}

func (f fixture) assignTo(assignee *testutil.Client) testutil.Response {
	return f.manager.Put(f.path+"/assignee", api.ComplaintAssigneeInput{UserID: &assignee.UserID})
}

func (f fixture) reopenComplaint() testutil.Response {
	return f.resident.Post(f.path+"/reopening", api.ComplaintReopening{Note: "다시 새요"})
}

func (f fixture) listEventKinds() []string {
	return convert.Slice(f.getComplaint().Events, func(event api.ComplaintEvent) string { return string(event.Kind) })
}

func TestEachChangeIsRecordedAndNotified(t *testing.T) {
	f := newFixture(t)

	f.assignTo(f.manager).RequireSuccess()
	f.setStatus(api.ComplaintStatusInputStatusInProgress, "").RequireSuccess()
	f.scheduleVisit(10).RequireSuccess()
	f.manager.Post(f.path+"/replies", api.NewReply{ID: uuid.New(), Text: "오후에 갈게요"}).RequireSuccess()
	f.manager.Put(f.path+"/visit", api.ComplaintVisitInput{}).RequireSuccess()
	f.setStatus(api.ComplaintStatusInputStatusResolved, "교체했어요").RequireSuccess()

	assert.Equal(t, []string{"received", "assigned", "inProgress", "visitScheduled", "reply", "visitCancelled", "resolved"}, f.listEventKinds())
	assert.Len(t, f.resident.ListNotificationLinks(), 6)
}

func TestResidentReplyNotifiesOnlyAssignee(t *testing.T) {
	f := newFixture(t)
	f.assignTo(f.manager).RequireSuccess()
	otherManager := f.NewManager()

	f.resident.Post(f.path+"/replies", api.NewReply{ID: uuid.New(), Text: "급해요"}).RequireSuccess()

	assert.Len(t, f.manager.ListNotificationLinks(), 2)
	assert.Empty(t, otherManager.ListNotificationLinks())
}

func TestRetriedReplyIsRecordedOnce(t *testing.T) {
	f := newFixture(t)
	reply := api.NewReply{ID: uuid.New(), Text: "급해요"}

	f.resident.Post(f.path+"/replies", reply).RequireSuccess()
	f.resident.Post(f.path+"/replies", reply).RequireSuccess()

	assert.Equal(t, []string{"received", "reply"}, f.listEventKinds())
}

func TestRewordedRetryOfReplyIsRefused(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.resident.Post(f.path+"/replies", api.NewReply{ID: id, Text: "급해요"}).RequireSuccess()

	f.resident.Post(f.path+"/replies", api.NewReply{ID: id, Text: "많이 급해요"}).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestRejectionRequiresNote(t *testing.T) {
	f := newFixture(t)

	f.setStatus(api.ComplaintStatusInputStatusRejected, "  ").RequireProblem(http.StatusBadRequest, "rejection_note_required")
}

func TestClosedComplaintRefusesChanges(t *testing.T) {
	f := newFixture(t)
	f.setStatus(api.ComplaintStatusInputStatusRejected, "전유 부분이에요").RequireSuccess()

	f.setStatus(api.ComplaintStatusInputStatusInProgress, "").RequireProblem(http.StatusConflict, "complaint_closed")
	f.scheduleVisit(12).RequireProblem(http.StatusConflict, "complaint_closed")
	f.resident.Post(f.path+"/replies", api.NewReply{ID: uuid.New(), Text: "답글"}).RequireProblem(http.StatusConflict, "complaint_closed")
}

func TestVisitDateCannotBePast(t *testing.T) {
	f := newFixture(t)

	f.scheduleVisit(9).RequireProblem(http.StatusBadRequest, "complaint_visit_out_of_range")
}

func TestAssigneeMustBeManagerOfComplex(t *testing.T) {
	f := newFixture(t)

	f.assignTo(f.resident).RequireNotFound()
	f.assignTo(f.NewComplex().NewManager()).RequireNotFound()
}

func TestLeavingManagerIsUnassigned(t *testing.T) {
	f := newFixture(t)
	assignee := f.NewManager()
	f.assignTo(assignee).RequireSuccess()

	f.EndMembership(assignee)

	assert.Equal(t, []string{"욕실"}, listLocations(f.manager, "/complaint-queue?status=received&assignment=unassigned"))
}

func TestComplaintReopensAtDeadline(t *testing.T) {
	f := newFixture(t)
	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()
	f.Clock.Advance(reopeningPeriod)

	f.reopenComplaint().RequireSuccess()

	assert.Equal(t, api.ComplaintStatusReceived, f.getComplaint().Summary.Status)
}

func TestReopeningIsRefusedAfterDeadline(t *testing.T) {
	f := newFixture(t)
	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()
	f.Clock.Advance(reopeningPeriod + time.Second)

	f.reopenComplaint().RequireProblem(http.StatusConflict, "reopening_expired")
}

func TestOpenComplaintCannotBeReopened(t *testing.T) {
	f := newFixture(t)

	f.reopenComplaint().RequireProblem(http.StatusConflict, "complaint_open")
}

func TestRatingRequiresResolution(t *testing.T) {
	f := newFixture(t)

	f.resident.Put(f.path+"/rating", api.ComplaintRating{Rating: 4}).RequireProblem(http.StatusConflict, "complaint_unresolved")
}

func TestResidentRatesResolvedComplaint(t *testing.T) {
	f := newFixture(t)
	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()

	f.resident.Put(f.path+"/rating", api.ComplaintRating{Rating: 4}).RequireSuccess()

	assert.Equal(t, new(4), f.getComplaint().Rating)
}

func TestQueueListsOpenComplaintsOldestFirst(t *testing.T) {
	f := newFixture(t)
	f.fileComplaint(f.resident, buildComplaint("주방"))

	assert.Equal(t, []string{"욕실", "주방"}, listLocations(f.manager, "/complaint-queue?status=received"))
}

func TestQueueFiltersByAssignment(t *testing.T) {
	f := newFixture(t)
	f.fileComplaint(f.resident, buildComplaint("주방"))
	f.assignTo(f.manager).RequireSuccess()

	assert.Equal(t, []string{"욕실"}, listLocations(f.manager, "/complaint-queue?status=received&assignment=mine"))
	assert.Equal(t, []string{"주방"}, listLocations(f.manager, "/complaint-queue?status=received&assignment=unassigned"))
}

func TestConsoleCountsOpenComplaints(t *testing.T) {
	f := newFixture(t)
	f.fileComplaint(f.resident, buildComplaint("주방"))

	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()

	assert.Equal(t, 1, f.manager.CountQueuedItems("complaints"))
}
