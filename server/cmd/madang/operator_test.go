package main

import (
	"bytes"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func executeCommand(t *testing.T, server *testutil.Server, arguments ...string) (string, error) {
	t.Setenv("DATABASE_URL", server.Services.Config.DatabaseURL)
	server.SetTime(time.Now())
	var output bytes.Buffer
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(&output)
	command.SetArgs(arguments)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func redeemPrintedCode(server *testutil.Server, output string) api.Profile {
	user := server.NewUser()
	code := regexp.MustCompile(`[A-Z2-7]{4}-[A-Z2-7]{4}-[A-Z2-7]{4}\n`).FindString(output)
	user.Post("/me/invitation", map[string]string{"code": code[:14], "name": "관리소장", "phone": "010-0000-0000"}).RequireSuccess()
	return testutil.Decode[api.Profile](user.Get("/me"))
}

func TestCreateComplexPrintsCodeOfFirstManager(t *testing.T) {
	server := testutil.NewServer(t)

	output, err := executeCommand(t, server, "create-complex", "--name", "새 단지", "--address", "서울", "--latitude", "37.5", "--longitude", "127",
		"--buildings", "101,102", "--floors", "15", "--lines", "4")

	require.NoError(t, err)
	assert.Contains(t, output, "Units: 120")
	assert.Equal(t, "새 단지", redeemPrintedCode(server, output).Membership.Complex.Name)
}

func TestCreateComplexNamesTheInvalidFlag(t *testing.T) {
	server := testutil.NewServer(t)
	for flag, expectedError := range map[string]string{"--timezone=Asia/Nowhere": "Asia/Nowhere", "--name=": "--name", "--latitude=127": "--latitude 127"} {
		_, err := executeCommand(t, server, "create-complex", "--name", "새 단지", "--address", "서울", "--latitude", "37.5", "--longitude", "127", flag)

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestAddManagerPrintsCodeThatGrantsManagerAccess(t *testing.T) {
	server := testutil.NewServer(t)

	output, err := executeCommand(t, server, "add-manager", server.ComplexID.String())

	require.NoError(t, err)
	assert.Equal(t, api.AccessManager, redeemPrintedCode(server, output).Access)
}

func TestAddManagerNamesAnUnknownComplex(t *testing.T) {
	_, err := executeCommand(t, testutil.NewServer(t), "add-manager", uuid.Nil.String())

	assert.EqualError(t, err, "no complex has the id "+uuid.Nil.String())
}

func TestServeRefusesToStartWithoutSecret(t *testing.T) {
	t.Setenv("TOKEN_SECRET", "")

	_, err := executeCommand(t, testutil.NewServer(t), "serve")

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}
