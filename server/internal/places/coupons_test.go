package places_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

const couponCode = "BREAD-2027"

// buildCoupon returns a coupon that expires on expiryDay of March 2027. The clock starts on the 10th.
func buildCoupon(expiryDay int) api.CouponInput {
	return api.CouponInput{Title: "10% 할인", Code: couponCode, ExpiryDate: types.Date{Time: time.Date(2027, time.March, expiryDay, 0, 0, 0, 0, time.UTC)}}
}

func (f fixture) createCoupon(expiryDay int) (path string) {
	return "/coupons/" + testutil.Decode[api.Coupon](f.manager.Post(f.placePath+"/coupons", buildCoupon(expiryDay))).ID.String()
}

func TestCodeIsSentOnlyToUserWhoClaimed(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(20)
	familyMember := f.NewResident("101", "1203")

	claimed := testutil.Decode[api.Coupon](f.resident.Put(path+"/claim", nil))

	assert.Equal(t, new(couponCode), claimed.Code)
	for _, readPath := range []string{path, f.placePath, "/me/coupons", "/places?category=shop"} {
		response := familyMember.Get(readPath)
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), couponCode, readPath)
	}
}

func TestConcurrentClaimsOfOneUserCountOnce(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(20)

	var group sync.WaitGroup
	for range 16 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.resident.Put(path+"/claim", nil).Status) })
	}
	group.Wait()

	assert.Equal(t, new(1), testutil.Decode[api.Coupon](f.manager.Get(path)).ClaimCount)
}

func TestCouponCanBeClaimedThroughItsExpiryDate(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(10)

	f.SetTime(time.Date(2027, time.March, 10, 23, 59, 0, 0, testutil.Seoul))
	f.resident.Put(path+"/claim", nil).RequireSuccess()

	f.Clock.Advance(time.Minute)
	f.NewResident("102", "501").Put(path+"/claim", nil).RequireProblem(http.StatusConflict, "coupon_expired")
}

func TestClaimedCouponsListExpiredOnesLast(t *testing.T) {
	f := startServer(t)
	f.resident.Put(f.createCoupon(10)+"/claim", nil).RequireSuccess()
	f.resident.Put(f.createCoupon(20)+"/claim", nil).RequireSuccess()
	f.Clock.Advance(48 * time.Hour)

	coupons := testutil.Decode[api.CouponPage](f.resident.Get("/me/coupons")).Items

	assert.Equal(t, []int{20, 10}, convert.Slice(coupons, func(coupon api.Coupon) int { return coupon.ExpiryDate.Day() }))
}

func TestPlaceListMarksOnlyCurrentCoupons(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(20)
	assert.True(t, listPlaces(f.resident, "shop")[0].HasCoupon)

	f.manager.Put(path, buildCoupon(9)).RequireSuccess()

	assert.False(t, listPlaces(f.resident, "shop")[0].HasCoupon)
}

func TestNewCouponNotifiesOnlyResidentsWhoOptedIn(t *testing.T) {
	f := startServer(t)
	subscriber := f.NewResident("102", "501")
	subscriber.OptInToBenefits()

	f.createCoupon(20)

	assert.Len(t, subscriber.ListNotificationLinks(), 1)
	assert.Empty(t, f.resident.ListNotificationLinks())
}

func TestDeletingPlaceDeletesClaimedCoupons(t *testing.T) {
	f := startServer(t)
	f.resident.Put(f.createCoupon(20)+"/claim", nil).RequireSuccess()

	f.manager.Delete(f.placePath).RequireSuccess()

	assert.Empty(t, testutil.Decode[api.CouponPage](f.resident.Get("/me/coupons")).Items)
}

func TestAccountDeletionDeletesClaims(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(20)
	f.resident.Put(path+"/claim", nil).RequireSuccess()

	f.resident.DeleteAccount(false)

	assert.Equal(t, new(0), testutil.Decode[api.Coupon](f.manager.Get(path)).ClaimCount)
}

func TestCouponIsInvisibleToOtherComplex(t *testing.T) {
	f := startServer(t)
	path := f.createCoupon(20)
	other := f.NewComplex()
	otherManager := other.NewManager()

	other.NewResident("101", "1203").Put(path+"/claim", nil).RequireNotFound()
	otherManager.Get(path).RequireNotFound()
	otherManager.Put(path, buildCoupon(20)).RequireNotFound()
	otherManager.Delete(path).RequireNotFound()
	otherManager.Post(f.placePath+"/coupons", buildCoupon(20)).RequireNotFound()
}

func TestDeletingCouponWithdrawsOnlyItsNotification(t *testing.T) {
	f := startServer(t)
	f.resident.OptInToBenefits()
	path := f.createCoupon(20)
	f.createCoupon(21)

	f.manager.Delete(path).RequireSuccess()

	assert.Len(t, f.resident.ListNotificationLinks(), 1)
}

func TestRetentionDeletesCouponYearAfterExpiry(t *testing.T) {
	f := startServer(t)
	oldPath, recentPath := f.createCoupon(12), f.createCoupon(20)
	f.resident.Put(oldPath+"/claim", nil).RequireSuccess()

	f.SetTime(testutil.StartTime.AddDate(1, 0, 5))
	f.RunRetention()

	assert.Equal(t, []string{recentPath}, testutil.QueryValue[[]string](f.Server, `SELECT array_agg('/coupons/' || id) FROM coupons`))
}
