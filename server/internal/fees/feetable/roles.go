package feetable

import (
	"regexp"
	"slices"

	"madang/server/internal/api"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/unitname"
)

// Role is the meaning of a column.
type Role = api.FeeColumnRole

const (
	building  = api.FeeColumnRoleBuilding
	unit      = api.FeeColumnRoleUnit
	address   = api.FeeColumnRoleAddress
	charge    = api.FeeColumnRoleCharge
	subtotal  = api.FeeColumnRoleSubtotal
	total     = api.FeeColumnRoleTotal
	arrears   = api.FeeColumnRoleArrears
	amountDue = api.FeeColumnRoleAmountDue
	ignored   = api.FeeColumnRoleIgnored
)

var (
	addressRoles  = []Role{building, unit, address}
	addressLabels = map[Role][]string{
		building: {"동", "동명", "동번호", "동수", "building", "bldg", "dong"},
		unit:     {"호", "호수", "호실", "호명", "호번호", "unit", "unit no", "unit number", "ho"},
		address:  {"동호", "동호수", "동/호", "동-호", "세대", "address"},
	}
	// totalLabels are in order of preference. The others of a file become subtotals.
	totalLabels = []string{
		"당월부과액", "당월부과합계", "당월부과금액", "당월합계", "당월관리비", "당월금액", "부과합계", "총부과액", "부과총액",
		"합계", "합계금액", "총합계", "총계", "총액", "총관리비", "관리비합계", "부과항목계", "계", "total",
	}
	personalPattern = regexp.MustCompile(`이름|성명|성함|(세대주|소유자|소유주|입주자|임차인|거주자|예금주)명?$|고객명|휴대폰|핸드폰|전화(번호)?$|연락처|메일|생년|name|phone|mobile|mail`)
	chargePattern   = regexp.MustCompile(`(비|료|금|할인|차감)$`)
	// labelRules are tried in order on the normalised label.
	labelRules = []struct {
		pattern *regexp.Regexp
		role    Role
	}{
		{personalPattern, ignored},
		{regexp.MustCompile(`납기후|후연체료|연체적용|^전월(부과|금액|관리비|합계)|전월대비|전년|증감|납부(액|일|기한)|수납|납기일|절상차액|부가가치세|개월|previous`), ignored},
		{regexp.MustCompile(`(사용량|지침|검침|면적|평형|평수|단가|번호|순번|연번|년월|연월|부과월|일자|비고|메모|구분|타입|인원|대수|세대수)(\(.*\))?$|\((kwh|m2|m3|톤|mwh|gcal)\)|^(no|#|층|id|index|area|floor|memo|notes?)$|usage`), ignored},
		{regexp.MustCompile(`납기내|납부할금액|납부금액|청구금액|고지금액|amountdue`), amountDue},
		{regexp.MustCompile(`미납|연체|체납|arrears`), arrears},
		{regexp.MustCompile(`(소계|합계|총계|총액|항목계|비계|료계)(\d|\(.*\))?$|^(개별사용료|공급가액)$|subtotal`), subtotal},
	}
	sumLabelPattern = regexp.MustCompile(`(계|총액)$`)
)

// listHeaderColumns describes the columns by which the header row is found.
func listHeaderColumns(rememberedRoles map[string]Role) []spreadsheet.Column {
	var columns []spreadsheet.Column
	for _, role := range addressRoles {
		labels := slices.Clone(addressLabels[role])
		for label, rememberedRole := range rememberedRoles {
			if rememberedRole == role {
				labels = append(labels, label)
			}
		}
		columns = append(columns, spreadsheet.Column{Key: string(role), Labels: labels})
	}
	return columns
}

// guessRoles returns a role for each column, and the columns that it ignores without recognising their label.
func guessRoles(sheet *spreadsheet.Sheet, labels []string, rememberedRoles map[string]Role) (roles []Role, skippedIndexes []int) {
	roles = make([]Role, len(labels))
	for index, label := range labels {
		role, isKnown := findRoleByLabel(spreadsheet.NormalizeLabel(label))
		if !isKnown && (sheet.Labels[index] == "" || isMostlyText(sheet.Rows, index)) {
			role, skippedIndexes = ignored, append(skippedIndexes, index)
		}
		roles[index] = role
	}
	assignAddressRoles(sheet, roles)
	assignSumRoles(labels, roles)
	for index, label := range labels {
		if role, isRemembered := rememberedRoles[spreadsheet.NormalizeLabel(label)]; isRemembered {
			roles[index] = role
			skippedIndexes = slices.DeleteFunc(skippedIndexes, func(skipped int) bool { return skipped == index })
		}
	}
	return roles, skippedIndexes
}

func findRoleByLabel(label string) (role Role, isKnown bool) {
	for _, rule := range labelRules {
		if rule.pattern.MatchString(label) {
			return rule.role, true
		}
	}
	bareLabel := spreadsheet.StripAnnotation(label)
	for _, role := range addressRoles {
		if slices.ContainsFunc(addressLabels[role], func(known string) bool { return spreadsheet.NormalizeLabel(known) == bareLabel }) {
			return ignored, true // assignAddressRoles chooses among these columns.
		}
	}
	if slices.Contains(totalLabels, bareLabel) {
		return subtotal, true
	}
	return charge, chargePattern.MatchString(bareLabel)
}

func isMostlyText(rows []spreadsheet.Row, columnIndex int) bool {
	textCount, amountCount := 0, 0
	for _, row := range rows {
		cell := row.GetCell(columnIndex)
		if cell == "" || cell == "-" {
			continue
		}
		// A formula without a value stays a charge, so that it is reported as an error.
		if _, isAmount := ParseAmount(cell); cell[0] == '=' || isAmount && !isPhoneNumber(cell) {
			amountCount++
		} else {
			textCount++
		}
	}
	return textCount > amountCount
}

func assignAddressRoles(sheet *spreadsheet.Sheet, roles []Role) {
	buildingIndex, unitIndex := sheet.GetColumnIndex(string(building)), sheet.GetColumnIndex(string(unit))
	addressIndex := sheet.GetColumnIndex(string(address))
	_, _, addressErr := unitname.ParseAddress(sheet.Rows[0].GetCell(unitIndex))
	switch {
	case buildingIndex >= 0 && unitIndex >= 0:
		roles[buildingIndex], roles[unitIndex] = building, unit
	case addressIndex >= 0:
		roles[addressIndex] = address
	case unitIndex >= 0 && addressErr == nil:
		roles[unitIndex] = address
	case unitIndex >= 0:
		roles[unitIndex] = unit
	case buildingIndex >= 0:
		roles[buildingIndex] = building
	}
}

// assignSumRoles chooses the month's total, and keeps a sum of arrears columns from counting twice.
func assignSumRoles(labels []string, roles []Role) {
	bareLabels := make([]string, len(labels))
	for index, label := range labels {
		bareLabels[index] = spreadsheet.StripAnnotation(spreadsheet.NormalizeLabel(label))
	}
	for index, label := range bareLabels {
		if roles[index] == arrears && len(findIndexes(roles, arrears)) > 1 && sumLabelPattern.MatchString(label) {
			roles[index] = ignored
		}
	}
	for _, totalLabel := range totalLabels {
		for index, label := range slices.Backward(bareLabels) {
			if label == totalLabel && roles[index] == subtotal {
				roles[index] = total
				return
			}
		}
	}
}

func findIndexes(roles []Role, expected ...Role) []int {
	var indexes []int
	for index, role := range roles {
		if slices.Contains(expected, role) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
