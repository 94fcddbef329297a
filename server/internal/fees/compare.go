package fees

import (
	"cmp"
	"regexp"
	"slices"

	"madang/server/internal/api"
	"madang/server/internal/platform/spreadsheet"
)

var repairReservePattern = regexp.MustCompile(`장기수선|장충금|repairreserve`)

// calculatePercentTenths returns difference ÷ previousTotal in tenths of a percent, rounded half away from zero.
// It returns nil when previousTotal is not positive.
func calculatePercentTenths(difference, previousTotal int64) *int64 {
	if previousTotal <= 0 {
		return nil
	}
	// Dividing first keeps the intermediate values of a complex's grand total within int64.
	magnitude := max(difference, -difference)
	tenths := magnitude/previousTotal*1000 + (magnitude%previousTotal*1000+previousTotal/2)/previousTotal
	return new(int64(cmp.Compare(difference, 0)) * tenths)
}

// lineSet holds the lines of a statement. Keys are the normalised labels, by which months and revisions are compared.
type lineSet struct {
	labels  []string
	keys    []string
	amounts []int64
}

func (s lineSet) getAmount(key string) int64 {
	if index := slices.Index(s.keys, key); index >= 0 {
		return s.amounts[index]
	}
	return 0
}

// hasSameAmounts ignores the order of lines, and treats a missing line as zero.
func (s lineSet) hasSameAmounts(other lineSet) bool {
	if slices.Equal(s.keys, other.keys) {
		return slices.Equal(s.amounts, other.amounts)
	}
	differs := func(key string) bool { return s.getAmount(key) != other.getAmount(key) }
	return !slices.ContainsFunc(s.keys, differs) && !slices.ContainsFunc(other.keys, differs)
}

// compareLines returns the lines of current, largest first. With a previous month, their differences add up to
// the difference of the totals, because a line that disappeared is listed as zero.
func compareLines(current lineSet, previous *lineSet) []api.FeeLine {
	lines := []api.FeeLine{}
	for index, key := range current.keys {
		line := api.FeeLine{Label: current.labels[index], Amount: current.amounts[index]}
		if previous != nil {
			line.Difference = new(line.Amount - previous.getAmount(key))
		}
		if line.Amount != 0 || previous != nil && *line.Difference != 0 {
			lines = append(lines, line)
		}
	}
	if previous != nil {
		for index, key := range previous.keys {
			if previous.amounts[index] != 0 && !slices.Contains(current.keys, key) {
				lines = append(lines, api.FeeLine{Label: previous.labels[index], Difference: new(-previous.amounts[index])})
			}
		}
	}
	slices.SortStableFunc(lines, func(left, right api.FeeLine) int { return cmp.Compare(right.Amount, left.Amount) })
	return lines
}

func findRepairReserveIndexes(labels []string) []int {
	var indexes []int
	for index, label := range labels {
		if repairReservePattern.MatchString(spreadsheet.NormalizeLabel(label)) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
