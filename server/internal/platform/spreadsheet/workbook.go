package spreadsheet

import (
	"errors"
	"fmt"
	"path"
	"slices"
	"strings"

	"madang/server/internal/platform/apperror"
)

const (
	workbookPart         = "xl/workbook.xml"
	relationshipsPart    = "xl/_rels/workbook.xml.rels"
	sharedStringsPart    = "xl/sharedstrings.xml"
	maxRelationshipCount = 1000
	maxSharedStringCount = 1_000_000
)

type propertiesElement struct {
	UsesDate1904 bool `xml:"date1904,attr"`
}

type sheetElement struct {
	Name           string `xml:"name,attr"`
	State          string `xml:"state,attr"`
	RelationshipID string `xml:"id,attr"`
}

type relationshipElement struct {
	ID     string `xml:"Id,attr"`
	Target string `xml:"Target,attr"`
}

// readWorkbook streams the XML itself. excelize loads the styles and shared strings without a bound on memory,
// reads a formula without a cached value as empty, and ends without an error at truncated XML.
func (s *Sheet) readWorkbook(content []byte, columns []Column) error {
	s.IsWorkbook = true
	err := s.readArchive(content, columns)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err == nil || isRefusal {
		return err
	}
	return newFileError("spreadsheet_corrupt", "file is not a readable XLSX workbook: %.200s", err.Error())
}

func (s *Sheet) readArchive(content []byte, columns []Column) error {
	parts, err := openArchive(content)
	if err != nil {
		return err
	}
	partNames, err := listVisibleWorksheets(parts)
	if err != nil {
		return err
	}
	err = visitElements(parts, workbookPart, "workbookPr", func(properties propertiesElement) error {
		s.usesDate1904 = properties.UsesDate1904
		return nil
	})
	if err != nil {
		return err
	}
	sharedStrings, err := readSharedStrings(parts)
	if err != nil {
		return err
	}
	return s.selectWorksheet(parts, partNames, sharedStrings, columns)
}

// selectWorksheet keeps the first sheet with a known label, which passes over a cover sheet, or else the first with content.
func (s *Sheet) selectWorksheet(parts archive, partNames, sharedStrings []string, columns []Column) error {
	for index, partName := range partNames {
		candidate := Sheet{textByteCount: s.textByteCount}
		if err := candidate.readWorksheet(parts, partName, sharedStrings); err != nil {
			return err
		}
		s.textByteCount = candidate.textByteCount
		s.HasOtherSheets = s.HasOtherSheets || len(s.Rows) > 0 && len(candidate.Rows) > 0
		if hasKnownLabel(candidate.Rows, columns) {
			hasLaterSheets, err := hasContent(parts, partNames[index+1:])
			s.Rows, s.HasOtherSheets = candidate.Rows, s.HasOtherSheets || hasLaterSheets
			return err
		}
		if len(s.Rows) == 0 {
			s.Rows = candidate.Rows
		}
	}
	return nil
}

// listVisibleWorksheets returns part names in the order of the sheet tabs.
func listVisibleWorksheets(parts archive) ([]string, error) {
	partNamesByID, relationshipCount := map[string]string{}, 0
	err := visitElements(parts, relationshipsPart, "Relationship", func(relationship relationshipElement) error {
		if relationshipCount++; relationshipCount > maxRelationshipCount {
			return newSizeError("workbook has more than %d relationships", maxRelationshipCount)
		}
		partNamesByID[relationship.ID] = path.Join("xl", strings.TrimPrefix(strings.ToLower(relationship.Target), "/xl/"))
		return nil
	})
	if err != nil {
		return nil, err
	}
	var partNames []string
	err = visitElements(parts, workbookPart, "sheet", func(sheet sheetElement) error {
		if sheet.State != "" && sheet.State != "visible" {
			return nil
		}
		partName, exists := partNamesByID[sheet.RelationshipID]
		// Many sheets that name one large part would multiply the work.
		if !exists || slices.Contains(partNames, partName) {
			return fmt.Errorf("sheet %q has no part of its own", sheet.Name)
		}
		partNames = append(partNames, partName)
		return nil
	})
	return partNames, err
}

func readSharedStrings(parts archive) ([]string, error) {
	if parts[sharedStringsPart] == nil {
		return nil, nil
	}
	var sharedStrings []string
	err := visitElements(parts, sharedStringsPart, "si", func(item stringElement) error {
		if len(sharedStrings) == maxSharedStringCount {
			return newSizeError("workbook has more than %d shared strings", maxSharedStringCount)
		}
		sharedStrings = append(sharedStrings, item.getText())
		return nil
	})
	return sharedStrings, err
}
