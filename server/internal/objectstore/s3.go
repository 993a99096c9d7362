// Package objectstore keeps objects in an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"
)

const (
	// operationTimeout covers a call and its retry, and ends before the app's 15-second timeout.
	operationTimeout = 10 * time.Second
	maxAttemptCount  = 2
)

// Config describes the bucket.
type Config struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION,notEmpty"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
	UsePathStyle    bool   `env:"USE_PATH_STYLE" envDefault:"true"`
}

// S3 implements asset.ObjectStore.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 validates config without contacting the endpoint.
func NewS3(config Config) (*S3, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") || endpoint.Host == "" {
		return nil, fmt.Errorf("S3 endpoint %q is not an http or https URL", config.Endpoint)
	}
	client := s3.New(s3.Options{
		BaseEndpoint:     &config.Endpoint,
		Region:           config.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle:     config.UsePathStyle,
		RetryMaxAttempts: maxAttemptCount,
		// Several S3-compatible stores reject the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3{client: client, bucket: config.Bucket}, nil
}

// PutObject implements asset.ObjectStore.
func (s *S3) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content)})
	return err
}

// ReadObject implements asset.ObjectStore.
func (s *S3) ReadObject(ctx context.Context, key string, destination io.Writer) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return err
	}
	defer output.Body.Close()
	_, err = io.Copy(destination, output.Body)
	return err
}

// DeleteObject implements asset.ObjectStore.
func (s *S3) DeleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	// S3 itself reports success for a missing key, but some compatible stores do not.
	if apiErr, isAPIErr := errors.AsType[smithy.APIError](err); isAPIErr && apiErr.ErrorCode() == "NoSuchKey" {
		return nil
	}
	return err
}
