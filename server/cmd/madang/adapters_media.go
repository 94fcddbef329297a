package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/caarlos0/env/v11"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"

	"madang/server/internal/app"
	"madang/server/internal/speech"
)

// storageTimeout bounds the wait for the first byte of a response.
const storageTimeout = 10 * time.Second

type storageSettings struct {
	Directory       string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	Endpoint        string `env:"MEDIA_S3_ENDPOINT"`
	Bucket          string `env:"MEDIA_S3_BUCKET"`
	Region          string `env:"MEDIA_S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"MEDIA_S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"MEDIA_S3_SECRET_ACCESS_KEY"`
}

func openMediaAdapters(ctx context.Context, adapters *app.Adapters) error {
	settings, err := env.ParseAs[storageSettings]()
	if err != nil {
		return err
	}
	if adapters.Media.Bucket, err = openBucket(ctx, settings); err != nil {
		return fmt.Errorf("open media storage: %w", err)
	}
	checkCtx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	// A storage outage must not keep a replica from starting and opening doors.
	if isAccessible, err := adapters.Media.Bucket.IsAccessible(checkCtx); !isAccessible {
		adapters.Logger.Warn("media storage is not accessible; check the MEDIA_* settings and that the bucket exists", "error", err)
	}
	adapters.Media.Synthesizer, err = selectSynthesizer(adapters.Logger)
	return err
}

func selectSynthesizer(logger *slog.Logger) (speech.Synthesizer, error) {
	remoteVoice, err := env.ParseAs[speech.RemoteVoice]()
	if err != nil || remoteVoice.URL != "" {
		return remoteVoice, err
	}
	if err := (speech.Espeak{}).CheckPrograms(); err != nil {
		logger.Warn("broadcasts will fail until espeak-ng and lame are installed", "error", err)
	}
	return speech.Espeak{}, nil
}

// openBucket builds the S3 client from explicit settings only. The SDK's default chain would contact AWS and the
// instance metadata service.
func openBucket(ctx context.Context, settings storageSettings) (*blob.Bucket, error) {
	if settings.Endpoint == "" && settings.Bucket == "" {
		return fileblob.OpenBucket(settings.Directory, &fileblob.Options{CreateDir: true, NoTempDir: true})
	}
	if settings.Endpoint == "" || settings.Bucket == "" || settings.AccessKeyID == "" || settings.SecretAccessKey == "" {
		return nil, errors.New("MEDIA_S3_ENDPOINT, MEDIA_S3_BUCKET, MEDIA_S3_ACCESS_KEY_ID and MEDIA_S3_SECRET_ACCESS_KEY must be set together")
	}
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		UsePathStyle: true,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = storageTimeout
		}),
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
	})
	// Many S3-compatible servers refuse the SDK's optional checksum trailers.
	return s3blob.OpenBucket(ctx, client, settings.Bucket, &s3blob.Options{RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired})
}
