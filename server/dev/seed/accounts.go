package seed

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/auth"
	"madang/server/internal/complexes"
	"madang/server/internal/units"
)

const (
	password = "madang-dev-1"
	timezone = "Asia/Seoul"
)

type member struct {
	login, nickname, name, role, status, building, number, relation string
}

var firstMembers = []member{
	{"resident", "솔이네", "김서연", "resident", "verified", "101", "1203", "owner"},
	{"resident2", "달리는곰", "박준호", "resident", "verified", "102", "501", "tenant"},
	{"manager", "관리사무소", "이정훈", "manager", "verified", "", "", ""},
	{"guard", "정문 경비실", "최영수", "guard", "verified", "", "", ""},
	{"applicant", "새싹", "정하은", "resident", "pending", "103", "702", ""},
	{"applicant2", "파란자전거", "오민재", "resident", "pending", "108", "1504", ""},
	{"applicant3", "토리맘", "한지우", "resident", "pending", "102", "501", ""},
	{"neighbour1", "라떼한잔", "윤소희", "resident", "verified", "101", "804", "owner"},
	{"neighbour2", "초록손", "강민수", "resident", "verified", "102", "1802", "owner"},
	{"neighbour3", "두부아빠", "임태윤", "resident", "verified", "105", "303", "tenant"},
	{"neighbour4", "별헤는밤", "서예린", "resident", "verified", "107", "2101", "owner"},
	{"neighbour5", "주말농부", "조성민", "resident", "verified", "110", "905", "owner"},
	{"neighbour6", "하늘정원", "배수아", "resident", "verified", "112", "1401", "tenant"},
}

var otherMembers = []member{
	{"other-resident", "바다냄새", "문가영", "resident", "verified", "201", "301", "owner"},
	{"other-manager", "관리사무소", "신동욱", "manager", "verified", "", "", ""},
}

// DescribeLogins lists the test logins for the terminal.
func DescribeLogins() string {
	return "Test logins, password " + password + ", all at @madang.test:\n" +
		"  resident, resident2, manager, guard, applicant, other-resident, other-manager\n"
}

func (d *Demo) seedAccounts(ctx context.Context) error {
	firstGrid := units.Grid{FloorCount: 25, LineCount: 5}
	for building := 101; building <= 112; building++ {
		firstGrid.Buildings = append(firstGrid.Buildings, strconv.Itoa(building))
	}
	first := complexes.Definition{Name: "한빛마을 푸른숲아파트", Address: "서울특별시 성동구 한빛로 77", Latitude: 37.5465, Longitude: 127.0145, Timezone: timezone}
	if err := d.seedComplex(ctx, first, firstGrid, firstMembers); err != nil {
		return err
	}
	other := complexes.Definition{Name: "해솔 바다마을아파트", Address: "부산광역시 수영구 해솔로 12", Latitude: 35.1532, Longitude: 129.1186, Timezone: timezone}
	return d.seedComplex(ctx, other, units.Grid{Buildings: []string{"201", "202"}, FloorCount: 10, LineCount: 2}, otherMembers)
}

func (d *Demo) seedComplex(ctx context.Context, definition complexes.Definition, grid units.Grid, members []member) error {
	passwordHash, err := auth.HashPassword(password, "password", d.Config.PasswordCost)
	if err != nil {
		return err
	}
	return d.RunTransaction(ctx, func(tx pgx.Tx) error {
		complexID, err := complexes.Create(ctx, tx, d.Now, definition)
		if err != nil {
			return err
		}
		if _, err := units.Generate(ctx, tx, complexID, grid); err != nil {
			return err
		}
		for index, member := range members {
			userID, err := auth.CreateUser(ctx, tx, d.Now, member.login+"@madang.test", passwordHash, member.nickname)
			if err != nil {
				return err
			}
			_, err = tx.Exec(ctx, `
				INSERT INTO memberships (complex_id, user_id, role, status, unit_id, household_id, relation, name, phone, created_at)
				SELECT $1, $2, $3, $4::text, unit.id, CASE WHEN $4 = 'verified' THEN household.id END, nullif($7, ''), $8, $9, $10
				FROM (SELECT) placeholder
				LEFT JOIN units unit ON unit.complex_id = $1 AND unit.building = $5 AND unit.number = $6
				LEFT JOIN households household ON household.unit_id = unit.id`,
				complexID, userID, member.role, member.status, member.building, member.number, member.relation, member.name,
				fmt.Sprintf("010-0000-%04d", 1200+index*37), d.Now.Add(-time.Duration(len(members)-index)*6*time.Hour))
			if err != nil {
				return fmt.Errorf("create membership of %s: %w", member.login, err)
			}
		}
		_, err = tx.Exec(ctx, `UPDATE units SET area = CASE WHEN line_number IN (1, 5) THEN 59.98 ELSE 84.97 END WHERE complex_id = $1`, complexID)
		return err
	})
}

func (d *Demo) loadAccounts(ctx context.Context) error {
	rows, err := d.Pool.Query(ctx, `
		SELECT split_part(email, '@', 1), user_id, complex_id, coalesce(household_id, $1), coalesce(unit_id, $1)
		FROM users JOIN memberships ON user_id = users.id
		WHERE email LIKE '%@madang.test' AND status <> 'left'`, uuid.Nil)
	if err != nil {
		return err
	}
	d.Accounts = map[string]Account{}
	var login string
	var complexID uuid.UUID
	var account Account
	_, err = pgx.ForEachRow(rows, []any{&login, &account.UserID, &complexID, &account.HouseholdID, &account.UnitID}, func() error {
		d.Accounts[login] = account
		if login == "manager" {
			d.ComplexID = complexID
		}
		return nil
	})
	return err
}
