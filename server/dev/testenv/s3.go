package testenv

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/objectstore"
)

const bucketName = "siteslip-test"

// S3Server speaks the S3 protocol on loopback.
type S3Server struct {
	Config objectstore.Config
	// IsFailing makes the server refuse every request.
	IsFailing atomic.Bool
	// BeforeNextPut runs once, when an upload has arrived but is not yet stored.
	BeforeNextPut atomic.Pointer[func()]

	t       *testing.T
	backend *s3mem.Backend
}

// NewS3Server starts a server with one empty bucket.
func NewS3Server(t *testing.T) *S3Server {
	t.Helper()
	s3 := &S3Server{t: t, backend: s3mem.New()}
	require.NoError(t, s3.backend.CreateBucket(bucketName))
	handler := gofakes3.New(s3.backend).Server()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if s3.IsFailing.Load() {
			// The SDK does not retry this status, so tests do not wait for its backoff.
			w.WriteHeader(http.StatusForbidden)
			return
		}
		if r.Method == http.MethodPut {
			if hook := s3.BeforeNextPut.Swap(nil); hook != nil {
				(*hook)()
			}
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	s3.Config = objectstore.Config{
		Endpoint:        server.URL,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "test",
		SecretAccessKey: "test",
		UsePathStyle:    true,
	}
	return s3
}

// NewStore returns the production adapter, connected to this server.
func (s *S3Server) NewStore() *objectstore.S3 {
	s.t.Helper()
	store, err := objectstore.NewS3(s.Config)
	require.NoError(s.t, err)
	return store
}

// CountObjects returns the number of objects in the bucket.
func (s *S3Server) CountObjects() int {
	s.t.Helper()
	listing, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(s.t, err)
	return len(listing.Contents)
}
