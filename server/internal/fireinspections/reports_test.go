package fireinspections_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func buildReport() api.FireReportInput {
	var report api.FireReportInput
	for _, item := range []api.FireChecklistItem{
		"extinguisher", "automaticExtinguisher", "kitchenSuppressor", "sprinkler", "detector", "gasAlarm", "escapeDevice", "refugeSpace",
	} {
		report.Answers = append(report.Answers, api.FireAnswerInput{Item: item, Result: api.FireCheckResultOk, PhotoUrls: []string{}})
	}
	return report
}

func (f fixture) submitReport(report api.FireReportInput) testutil.Response {
	return f.resident.Put(f.path+"/report", report)
}

// reportDefect submits a report whose extinguisher has a defect with a photo.
func (f fixture) reportDefect() (defect api.FireAnswer, repairPath string) {
	report := buildReport()
	report.Answers[0] = api.FireAnswerInput{Item: "extinguisher", Result: "defect", Note: "압력이 낮아요", PhotoUrls: []string{f.resident.UploadPhoto()}}
	f.submitReport(report).RequireSuccess()
	defect = testutil.Decode[api.FireDefectPage](f.manager.Get(f.path + "/defects")).Items[0].Answer
	return defect, "/fire-defects/" + defect.ID.String() + "/repair-request"
}

func listAnswers(client *testutil.Client) []api.FireAnswer {
	return testutil.Decode[api.HouseholdFireInspection](client.Get("/me/fire-inspection")).Answers
}

func TestReportIsSharedWithinHouseholdOnly(t *testing.T) {
	f := openPeriod(t)

	f.submitReport(buildReport()).RequireSuccess()

	assert.Len(t, listAnswers(f.NewResident("101", "101")), 8)
	assert.Empty(t, listAnswers(f.NewResident("101", "102")))
}

func TestReportMustAnswerEveryItem(t *testing.T) {
	f := openPeriod(t)
	report := buildReport()
	report.Answers[7] = report.Answers[0]

	f.submitReport(report).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestDefectRequiresNote(t *testing.T) {
	f := openPeriod(t)
	report := buildReport()
	report.Answers[2].Result = api.FireCheckResultDefect

	problem := f.submitReport(report).RequireProblem(http.StatusBadRequest, "defect_note_required")

	assert.Equal(t, "answers.2.note", (*problem.Errors)[0].Field)
}

func TestSecondReportReplacesFirst(t *testing.T) {
	f := openPeriod(t)
	f.reportDefect()

	f.submitReport(buildReport()).RequireSuccess()

	assert.Zero(t, f.getProgress().DefectCount)
}

func TestReportIsRefusedAfterDueDate(t *testing.T) {
	f := openPeriod(t)

	f.SetTime(time.Date(2027, time.March, 20, 23, 59, 0, 0, testutil.Seoul))
	f.submitReport(buildReport()).RequireSuccess()

	f.Clock.Advance(time.Minute)
	f.submitReport(buildReport()).RequireProblem(http.StatusConflict, "fire_inspection_closed")
}

func TestDefectPhotoIsVisibleToManagerButNotNeighbour(t *testing.T) {
	f := openPeriod(t)

	defect, _ := f.reportDefect()

	f.manager.Get(defect.PhotoUrls[0]).RequireSuccess()
	f.NewResident("101", "102").Get(defect.PhotoUrls[0]).RequireNotFound()
}

func TestRepairRequestCarriesNoteAndPhotos(t *testing.T) {
	f := openPeriod(t)
	defect, repairPath := f.reportDefect()

	request := testutil.Decode[api.FireRepairRequest](f.manager.Put(repairPath, nil))

	complaint := f.resident.Get("/complaints/" + request.ComplaintID.String())
	assert.Contains(t, string(complaint.Body), defect.Note)
	assert.Contains(t, string(complaint.Body), defect.PhotoUrls[0])
}

func TestRepeatedRepairRequestReturnsFirstOne(t *testing.T) {
	f := openPeriod(t)
	_, repairPath := f.reportDefect()
	first := testutil.Decode[api.FireRepairRequest](f.resident.Put(repairPath, nil))

	assert.Equal(t, first, testutil.Decode[api.FireRepairRequest](f.manager.Put(repairPath, nil)))
}

func TestReportIsLockedAfterRepairRequest(t *testing.T) {
	f := openPeriod(t)
	_, repairPath := f.reportDefect()
	f.resident.Put(repairPath, nil).RequireSuccess()

	f.submitReport(buildReport()).RequireProblem(http.StatusConflict, "fire_report_locked")
}

func TestRepairCannotBeRequestedFromOtherHouseholdOrComplex(t *testing.T) {
	f := openPeriod(t)
	_, repairPath := f.reportDefect()

	f.NewResident("101", "102").Put(repairPath, nil).RequireNotFound()
	f.NewComplex().NewManager().Put(repairPath, nil).RequireNotFound()
}

func TestMoveOutKeepsUnitCompletedAndHidesAnswers(t *testing.T) {
	f := openPeriod(t)
	f.reportDefect()

	f.MoveOut(f.resident)

	assert.Equal(t, 1, f.getProgress().CompletedCount)
	assert.Empty(t, listAnswers(f.NewResident("101", "101")))
}
