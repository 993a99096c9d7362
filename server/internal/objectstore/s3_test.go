package objectstore_test

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/objectstore"
)

const objectKey = "accounts/account/object"

func TestObjectIsReadBackUnchanged(t *testing.T) {
	store := testenv.NewS3Server(t).NewStore()
	expected := []byte{0x89, 'P', 'N', 'G', '\r', '\n', 0}
	require.NoError(t, store.PutObject(t.Context(), objectKey, "image/png", expected))

	var content bytes.Buffer
	err := store.ReadObject(t.Context(), objectKey, &content)

	require.NoError(t, err)
	assert.Equal(t, expected, content.Bytes())
}

func TestDeleteObjectIsIdempotent(t *testing.T) {
	store := testenv.NewS3Server(t).NewStore()
	require.NoError(t, store.PutObject(t.Context(), objectKey, "image/png", []byte("content")))

	require.NoError(t, store.DeleteObject(t.Context(), objectKey))
	require.NoError(t, store.DeleteObject(t.Context(), objectKey))

	assert.ErrorContains(t, store.ReadObject(t.Context(), objectKey, io.Discard), "NoSuchKey")
}

func TestDeleteObjectReportsAMissingBucket(t *testing.T) {
	server := testenv.NewS3Server(t)
	server.Config.Bucket = "missing"

	assert.ErrorContains(t, server.NewStore().DeleteObject(t.Context(), objectKey), "NoSuchBucket")
}

func TestEndpointNeedsAScheme(t *testing.T) {
	_, err := objectstore.NewS3(objectstore.Config{Endpoint: "s3.example.com"})

	assert.ErrorContains(t, err, "not an http or https URL")
}
