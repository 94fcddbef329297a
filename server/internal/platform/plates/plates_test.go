package plates_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
	"pgregory.net/rapid"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/plates"
)

var examples = []string{
	"12가3456", "07가3456", "123가4567", "12허3456", "123하4567", "서울12바3456", "서울3가1234",
	"외교123456", "12육3456", "서울강남가1234", "1가21234", "영서울06가5001", "임1234",
}

var spellings = []string{
	"12가 3456", "12-가-3456", "12.가.3456", "１２가３４５６", "12\u1100\u11613456", "12ㄱㅏ3456", " 12\u00a0가\u30003456\n",
	"\ufeff12\u200b가\u200d3456", "12\u1100\u200b\u11613456", "12–가−3456", "12ㆍ가·3456", "12\u3164가3456",
}

func TestParseKeepsEveryKindOfPlate(t *testing.T) {
	for _, example := range examples {
		plate, err := plates.Parse(example)

		require.NoError(t, err)
		assert.Equal(t, example, plate)
	}
}

func TestParseUnifiesSpellings(t *testing.T) {
	for _, spelling := range spellings {
		plate, err := plates.Parse(spelling)

		require.NoError(t, err)
		assert.Equal(t, "12가3456", plate, "spelling %q", spelling)
	}
}

func TestParseNamesTheCauseOfRefusal(t *testing.T) {
	for text, expectedCode := range map[string]string{
		"12rk3456": "plate_latin_letters", "12ｒｋ3456": "plate_latin_letters", "": "plate_invalid", "3456": "plate_invalid",
		"12가": "plate_invalid", "12가345": "plate_invalid", "12ㄱ3456": "plate_invalid", "=12가3456": "plate_invalid",
		"12가3456\x00": "plate_invalid", "12あ3456": "plate_invalid",
	} {
		_, err := plates.Parse(text)

		var refusal *apperror.Error
		require.ErrorAs(t, err, &refusal, "text %q", text)
		assert.Equal(t, expectedCode, refusal.Code, "text %q", text)
	}
}

func TestParseIgnoresSeparatorsWidthAndDecomposition(t *testing.T) {
	plateGenerator := rapid.StringMatching(`([가-힣]{2})?[0-9]{1,3}[가-힣][0-9]{4}`)
	separatorGenerator := rapid.SampledFrom([]string{"", " ", "-", ".", "\u200b", "\u3000", "．"})
	transformGenerator := rapid.SampledFrom([]func(string) string{norm.NFC.String, norm.NFD.String, width.Widen.String})
	rapid.Check(t, func(t *rapid.T) {
		expected := plateGenerator.Draw(t, "plate")
		var typed strings.Builder
		for _, character := range expected {
			typed.WriteString(transformGenerator.Draw(t, "transform")(string(character)) + separatorGenerator.Draw(t, "separator"))
		}

		plate, err := plates.Parse(typed.String())

		require.NoError(t, err)
		assert.Equal(t, expected, plate)
	})
}

func TestNormalizeIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		normalized := plates.Normalize(rapid.StringN(0, 20, -1).Draw(t, "text"))

		assert.Equal(t, normalized, plates.Normalize(normalized))
	})
}

// FuzzParse checks that any input is either refused as a client error or reduced to a stable plate.
func FuzzParse(f *testing.F) {
	for _, text := range append(append([]string{"12rk3456", "\xff"}, examples...), spellings...) {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		plate, err := plates.Parse(text)
		if err != nil {
			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			return
		}
		assert.Regexp(t, `^[0-9가-힣]{5,20}$`, plate)
		reparsed, err := plates.Parse(plate)
		require.NoError(t, err)
		assert.Equal(t, plate, reparsed)
	})
}
