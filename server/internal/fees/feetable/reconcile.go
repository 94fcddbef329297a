package feetable

import (
	"slices"

	"madang/server/internal/platform/spreadsheet"
)

const subtotalSampleSize = 50

// checkRowTotals compares each row's charges with its total and its amount due.
func (e *evaluation) checkRowTotals(households []*record) {
	arrearsIndexes, sumIndexes := findIndexes(e.roles, arrears), findIndexes(e.roles, total, amountDue)
	for _, household := range households {
		if !household.isReadable() {
			continue
		}
		for _, index := range sumIndexes {
			expected, code := household.sumAmounts(e.chargeIndexes), "fee_total_mismatch"
			if e.roles[index] == amountDue {
				expected, code = expected+household.sumAmounts(arrearsIndexes), "fee_amount_due_mismatch"
			}
			if household.amounts[index] != expected {
				e.addCellProblem(household.Row, index, code, new(FormatAmount(expected)))
				break
			}
		}
	}
}

// checkSubtotals reports the rows in which a subtotal is not the sum that it is in most rows.
// A subtotal that matches no adjacent charges may be a charge itself, which only a total column can rule out.
func (e *evaluation) checkSubtotals(households []*record) {
	for _, index := range findIndexes(e.roles, subtotal) {
		summedIndexes, matchCount, comparedCount := e.findSummedCharges(households, index)
		if matchCount*2 <= comparedCount {
			if comparedCount > 0 && len(findIndexes(e.roles, total, amountDue)) == 0 {
				e.addProblem(spreadsheet.Problem{Row: e.HeaderRowNumber, Column: &e.Labels[index], Code: "fee_unverified_subtotal"})
			}
			continue
		}
		for _, household := range households {
			expected := household.sumAmounts(summedIndexes)
			if household.isReadable() && !e.hasError[household.Number] && household.amounts[index] != expected {
				e.addCellProblem(household.Row, index, "fee_subtotal_mismatch", new(FormatAmount(expected)))
			}
		}
	}
}

// findPossibleSubtotals looks for sums among the charges of a file that has no total to reveal them.
func (e *evaluation) findPossibleSubtotals(households []*record) []string {
	if len(findIndexes(e.roles, total, amountDue)) > 0 {
		return nil
	}
	var labels []string
	for _, index := range e.chargeIndexes {
		summedIndexes, matchCount, comparedCount := e.findSummedCharges(households[:min(len(households), subtotalSampleSize)], index)
		if len(summedIndexes) > 1 && matchCount == comparedCount {
			labels = append(labels, e.Labels[index])
		}
	}
	return labels
}

// findSummedCharges returns the run of charges directly before or after a column whose sum equals it in the most rows.
// It compares the readable rows in which the column is not zero.
func (e *evaluation) findSummedCharges(households []*record, columnIndex int) (summedIndexes []int, matchCount, comparedCount int) {
	position, isCharge := slices.BinarySearch(e.chargeIndexes, columnIndex)
	before, after := slices.Clone(e.chargeIndexes[:position]), e.chargeIndexes[position:]
	slices.Reverse(before)
	if isCharge {
		after = after[1:]
	}
	compared := slices.DeleteFunc(slices.Clone(households), func(household *record) bool {
		return !household.isReadable() || household.amounts[columnIndex] == 0
	})
	for _, run := range [][]int{before, after} {
		matchCounts := make([]int, len(run))
		for _, household := range compared {
			var sum int64
			for offset, index := range run {
				if sum += household.amounts[index]; sum == household.amounts[columnIndex] {
					matchCounts[offset]++
				}
			}
		}
		for offset, count := range matchCounts {
			if count > matchCount {
				summedIndexes, matchCount = run[:offset+1], count
			}
		}
	}
	return summedIndexes, matchCount, len(compared)
}
