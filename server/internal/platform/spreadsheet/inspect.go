package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"strings"
)

// Excel's limit is 32,767 characters, and a character reference takes 8 bytes.
const maxSharedStringBytes = 256 << 10

// workbookInspection holds what excelize's row iterator does not report. The iterator reads a formula without
// a cached value as empty, and ends without an error at truncated XML, which would publish wrong data silently.
type workbookInspection struct {
	worksheetInspection
	// sheetName is the first visible sheet with content, or "" when there is none.
	sheetName      string
	hasOtherSheets bool
	usesDate1904   bool
}

type workbookPart struct {
	Properties struct {
		Date1904 bool `xml:"date1904,attr"`
	} `xml:"workbookPr"`
	Sheets []struct {
		Name           string `xml:"name,attr"`
		State          string `xml:"state,attr"`
		RelationshipID string `xml:"id,attr"`
	} `xml:"sheets>sheet"`
}

type relationshipsPart struct {
	Relationships []struct {
		ID     string `xml:"Id,attr"`
		Target string `xml:"Target,attr"`
	} `xml:"Relationship"`
}

// partIndex finds the parts of a package, whose names are case-insensitive.
type partIndex map[string]*zip.File

func inspectWorkbook(archive *zip.Reader) (workbookInspection, error) {
	parts := partIndex{}
	for _, part := range archive.File {
		parts[strings.ToLower(strings.ReplaceAll(part.Name, `\`, "/"))] = part
	}
	var workbook workbookPart
	var relationships relationshipsPart
	var sharedStringCount int
	err := errors.Join(
		parts.decodePart("xl/workbook.xml", func(decoder *xml.Decoder) error { return decoder.Decode(&workbook) }),
		parts.decodePart("xl/_rels/workbook.xml.rels", func(decoder *xml.Decoder) error { return decoder.Decode(&relationships) }),
	)
	if err == nil && parts["xl/sharedstrings.xml"] != nil {
		err = parts.decodePart("xl/sharedstrings.xml", func(decoder *xml.Decoder) (err error) {
			sharedStringCount, err = countSharedStrings(decoder)
			return err
		})
	}
	if err != nil {
		return workbookInspection{}, err
	}
	partNames := map[string]string{}
	for _, relationship := range relationships.Relationships {
		partNames[relationship.ID] = path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/"))
	}

	inspection := workbookInspection{usesDate1904: workbook.Properties.Date1904}
	for _, sheet := range workbook.Sheets {
		if sheet.State != "" && sheet.State != "visible" {
			continue
		}
		worksheet := worksheetInspection{sharedStringCount: sharedStringCount}
		if err := parts.decodePart(partNames[sheet.RelationshipID], worksheet.scanCells); err != nil {
			return workbookInspection{}, err
		}
		switch {
		case worksheet.columnCount == 0:
		case inspection.sheetName != "":
			inspection.hasOtherSheets = true
			return inspection, nil
		case worksheet.columnCount > MaxColumns:
			return workbookInspection{}, newColumnLimitError()
		default:
			inspection.sheetName, inspection.worksheetInspection = sheet.Name, worksheet
		}
	}
	return inspection, nil
}

// decodePart removes the part from the index, so a workbook cannot have one part decoded repeatedly.
func (p partIndex) decodePart(name string, decode func(*xml.Decoder) error) error {
	key := strings.ToLower(name)
	part, exists := p[key]
	if !exists {
		return fmt.Errorf("part %q is missing", name)
	}
	delete(p, key)
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	return decode(xml.NewDecoder(reader))
}

func countSharedStrings(decoder *xml.Decoder) (int, error) {
	count := 0
	err := visitElements(decoder, func(element xml.StartElement) error {
		if element.Name.Local != "si" {
			return nil
		}
		count++
		startOffset := decoder.InputOffset()
		err := decoder.Skip()
		if decoder.InputOffset()-startOffset > maxSharedStringBytes {
			return newExpansionError()
		}
		return err
	})
	return count, err
}

// visitElements calls visit for every start element. Truncated XML is an error.
func visitElements(decoder *xml.Decoder, visit func(xml.StartElement) error) error {
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if element, isStart := token.(xml.StartElement); isStart {
			if err := visit(element); err != nil {
				return err
			}
		}
	}
}
