// Package database creates and drops databases on the developer's PostgreSQL server. It needs only CREATEDB.
package database

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"madang/server/internal/platform/config"
	"madang/server/internal/platform/postgres"
)

const (
	defaultURL         = "postgres:///madang_dev"
	sqlStateNoDatabase = "3D000"
)

// LoadURL returns DATABASE_URL from the environment or the repository's .env, or the development default.
func LoadURL() (string, error) {
	directory, err := os.Getwd()
	if err != nil {
		return "", err
	}
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "package.json")); err == nil {
			break
		}
	}
	if err := config.LoadEnvFile(filepath.Join(directory, ".env")); err != nil {
		return "", err
	}
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL), nil
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	pool, err := postgres.Open(ctx, databaseURL, 1)
	if err == nil {
		pool.Close()
		return nil
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != sqlStateNoDatabase {
		return err
	}
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// CreateTemporary creates an empty database with a random name on the server of serverURL, and returns its URL.
func CreateTemporary(ctx context.Context, serverURL string) (string, error) {
	databaseURL, err := replaceName(serverURL, generateName())
	if err != nil {
		return "", err
	}
	return databaseURL, CreateIfMissing(ctx, databaseURL)
}

// Clone copies the database of templateURL, which must have no connections, and returns the URL of the copy.
func Clone(ctx context.Context, templateURL string) (string, error) {
	name := generateName()
	databaseURL, err := replaceName(templateURL, name)
	if err != nil {
		return "", err
	}
	return databaseURL, executeOnServer(ctx, templateURL, "CREATE DATABASE "+name+" TEMPLATE %s")
}

// Drop deletes the database of databaseURL.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s")
}

// executeOnServer runs statement, with the database name in place of %s, from the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statement string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement = fmt.Sprintf(statement, pgx.Identifier{settings.Database}.Sanitize())
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return postgres.DescribeConnectError(settings, err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}

func generateName() string { return "madang_temp_" + strings.ToLower(rand.Text()[:12]) }

func replaceName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
