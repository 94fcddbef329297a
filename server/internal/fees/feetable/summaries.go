package feetable

import "slices"

// columnSums adds up rows by column index.
type columnSums map[int]int64

func (s columnSums) addRecord(household *record, indexes []int) {
	for _, index := range indexes {
		s[index] += household.amounts[index]
	}
}

// checkSummaryRows compares each summary row with the household rows, which reveals a deleted or edited row.
// Labels do not say reliably what a summary covers, so it may match the rows directly above or below it,
// the building above it, all rows above it or the whole file. Excluded rows count, as they do in the file.
func (e *evaluation) checkSummaryRows(records []*record) {
	if !slices.ContainsFunc(records, func(current *record) bool { return current.isSummary }) {
		return
	}
	indexes := findIndexes(e.roles, charge, total, arrears, amountDue)
	blockSums, buildingSums, fileSums := []columnSums{{}}, map[string]columnSums{}, columnSums{}
	for _, current := range records {
		if current.isSummary {
			blockSums = append(blockSums, columnSums{})
			continue
		}
		if buildingSums[current.buildingText] == nil {
			buildingSums[current.buildingText] = columnSums{}
		}
		// The sum of a column with an unreadable cell is unknown.
		indexes = slices.DeleteFunc(indexes, func(index int) bool { return slices.Contains(current.unreadableIndexes, index) })
		for _, sums := range []columnSums{blockSums[len(blockSums)-1], buildingSums[current.buildingText], fileSums} {
			sums.addRecord(current, indexes)
		}
	}

	blockIndex, buildingText, runningSums := 0, "", columnSums{}
	for _, current := range records {
		if !current.isSummary {
			buildingText = current.buildingText
			runningSums.addRecord(current, indexes)
			continue
		}
		candidates := []columnSums{blockSums[blockIndex], buildingSums[buildingText], runningSums, fileSums, blockSums[blockIndex+1]}
		e.checkSummaryRow(current, indexes, slices.DeleteFunc(candidates, func(sums columnSums) bool { return len(sums) == 0 }))
		blockIndex++
	}
}

// checkSummaryRow reports the first differing cell against the closest candidate.
func (e *evaluation) checkSummaryRow(summary *record, indexes []int, candidates []columnSums) {
	var closest columnSums
	var closestDistance int64
	firstDifferingIndex := -1
	for _, sums := range candidates {
		distance, differingIndex := int64(0), -1
		for _, index := range slices.Backward(indexes) {
			difference := summary.amounts[index] - sums[index]
			if difference != 0 && summary.GetCell(index) != "" && !slices.Contains(summary.unreadableIndexes, index) {
				distance, differingIndex = distance+max(difference, -difference), index
			}
		}
		if closest == nil || distance < closestDistance {
			closest, closestDistance, firstDifferingIndex = sums, distance, differingIndex
		}
	}
	if firstDifferingIndex >= 0 {
		e.addCellProblem(summary.Row, firstDifferingIndex, "fee_summary_mismatch", new(FormatAmount(closest[firstDifferingIndex])))
	}
}
