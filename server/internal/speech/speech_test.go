package speech_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"madang/server/internal/speech"
)

func TestNormalizeSpellsKoreanReadings(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"14:00":       "오후 두 시",
		"오후 2:30에":    "오후 두 시 삼십 분에",
		"00:05":       "밤 열두 시 오 분",
		"12:00":       "오후 열두 시",
		"09:00~18:00": "오전 아홉 시부터 오후 여섯 시까지",
		"０９：００ ～ １８：００까지":    "오전 아홉 시부터 오후 여섯 시까지",
		"2시, 3명, 2대":         "두 시, 세 명, 두 대",
		"20명 21개 2~3시간":      "스무 명 스물한 개 두 시간에서 세 시간",
		"3개월 14시 1,020명 제2대": "3개월 14시 1,020명 제2대",
		"6월 10월 11월":         "유월 시월 십일 월",
		"2027.01.10":         "이천이십칠 년 일 월 십 일",
		"2027. 6. 1":         "이천이십칠 년 유월 일 일",
		"010-1234-5678":      "공 일 공, 일 이 삼 사, 오 육 칠 팔",
		"15.0%":              "십오 점 영 퍼센트",
		"84.97㎡":             "팔십사 점 구 칠 제곱미터",
		"B2층 CCTV를":          "지하 이 층 씨씨티비를",
		"102동 1203호 20,000원": "102동 1203호 20,000원",
		"안내 [[h@l'oU]] 방송":   "안내 방송",
	} {
		assert.Equal(t, expected, speech.Normalize(input), input)
	}
}

func TestNormalizeLeavesNoPhonemeBracketOrCommandCharacter(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringOf(rapid.RuneFrom([]rune("0123456789[]［］\x01:.,~- B층시명월제오후%"))).Draw(t, "text")

		assert.False(t, strings.ContainsAny(speech.Normalize(text), "[]\x01"))
	})
}

func TestRemoteVoiceRejectsUnusableResponse(t *testing.T) {
	t.Parallel()
	for expectedError, respond := range map[string]http.HandlerFunc{
		"status 404": http.NotFound,
		"status 307": http.RedirectHandler("/other", http.StatusTemporaryRedirect).ServeHTTP,
		"not WAV":    func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(make([]byte, 100)) },
		"more than":  func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(make([]byte, 32<<20+1)) },
	} {
		t.Run(expectedError, func(t *testing.T) {
			t.Parallel()
			server := httptest.NewServer(respond)
			defer server.Close()

			_, err := speech.RemoteVoice{URL: server.URL}.Synthesize(t.Context(), "안내")

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
