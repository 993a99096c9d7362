package httpapi_test

import (
	"bufio"
	"bytes"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/dev/sample"
	"siteslip/server/internal/asset"
)

func uploadLogo(client apitest.Client, content []byte) (etag string) {
	return apitest.DecodeJSON[api.StoredAsset](client.PutAsset("logo", content).RequireStatus(http.StatusOK)).Etag
}

func downloadLogo(client apitest.Client) []byte {
	return client.Get("/assets/logo").RequireStatus(http.StatusOK).Body
}

// padImage appends bytes, which decoders ignore, until the file has the size.
func padImage(size int) []byte {
	return slices.Concat(firstImage, make([]byte, size-len(firstImage)))
}

func TestEachKindKeepsItsOwnImage(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	imageByKind := map[string][]byte{"logo": firstImage, "signature": secondImage, "seal": sample.EncodePNG(8, 8)}

	for kind, content := range imageByKind {
		owner.PutAsset(kind, content).RequireStatus(http.StatusOK)
	}

	for kind, content := range imageByKind {
		assert.Equal(t, content, owner.Get("/assets/"+kind).Body, kind)
	}
}

func TestContentTypeComesFromTheBytesAndNotTheFileName(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	uploadLogo(owner, sample.EncodeJPEG(32, 32))

	assert.Equal(t, "image/jpeg", owner.Get("/assets/logo").Header.Get("Content-Type"))
}

func TestUploadReturnsTheETagOfLaterDownloads(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	etag := uploadLogo(owner, firstImage)

	assert.Equal(t, etag, owner.Get("/assets/logo").Header.Get("ETag"))
}

func TestCurrentETagIsNotModifiedWithoutContactingStorage(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	etag := uploadLogo(owner, firstImage)
	f.s3.IsFailing.Store(true)

	for _, header := range []string{etag, "W/" + etag, `"other", ` + etag} {
		owner.WithHeader("If-None-Match", header).Get("/assets/logo").RequireStatus(http.StatusNotModified)
	}
}

func TestStaleETagGetsTheNewImage(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	staleETag := uploadLogo(owner, firstImage)

	uploadLogo(owner, secondImage)

	assert.Equal(t, secondImage, downloadLogo(owner.WithHeader("If-None-Match", staleETag)))
}

func TestAssetDeletionIsIdempotent(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	uploadLogo(owner, firstImage)

	owner.Delete("/assets/logo").RequireStatus(http.StatusNoContent)
	owner.Delete("/assets/logo").RequireStatus(http.StatusNoContent)

	owner.Get("/assets/logo").RequireError(http.StatusNotFound, api.ErrorCodeAssetNotFound)
}

func TestAccountCannotReachAnothersAsset(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	uploadLogo(owner, firstImage)

	other.Get("/assets/logo").RequireError(http.StatusNotFound, api.ErrorCodeAssetNotFound)
	uploadLogo(other, secondImage)
	other.Delete("/assets/logo").RequireStatus(http.StatusNoContent)

	assert.Equal(t, firstImage, downloadLogo(owner))
}

func TestConcurrentDownloadsEachReturnTheirOwnImage(t *testing.T) {
	f := newFixture(t)
	clients, images := []apitest.Client{f.signIn(ownerEmail), f.signIn(otherEmail)}, [][]byte{firstImage, secondImage}
	for index, client := range clients {
		uploadLogo(client, images[index])
	}

	sendConcurrently(40, func(index int) apitest.Response {
		response := clients[index%2].Get("/assets/logo")
		assert.Equal(t, images[index%2], response.Body)
		return response
	})
}

func TestUnknownKindIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	owner.PutAsset("avatar", firstImage).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	owner.Get("/assets/avatar").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	owner.Delete("/assets/avatar").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestInvalidImageIsRefusedAndKeepsThePreviousOne(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)

	for name, content := range map[string][]byte{
		"empty":     {},
		"SVG":       []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"GIF":       []byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"),
		"truncated": secondImage[:len(secondImage)-20],
		"too wide":  sample.EncodePNG(asset.MaxDimension+1, 1),
		"too tall":  sample.EncodeJPEG(1, asset.MaxDimension+1),
	} {
		assert.Equal(t, api.ErrorCodeInvalidImage, apitest.DecodeJSON[api.Error](owner.PutAsset("logo", content)).Code, name)
	}

	assert.Equal(t, firstImage, downloadLogo(owner))
	assert.Equal(t, 1, f.s3.CountObjects())
}

func TestImageAtTheLimitsIsAccepted(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	owner.PutAsset("logo", sample.EncodePNG(asset.MaxDimension, 1)).RequireStatus(http.StatusOK)
	owner.PutAsset("logo", padImage(asset.MaxFileSize)).RequireStatus(http.StatusOK)
}

func TestOversizedFileIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	owner.PutAsset("logo", padImage(asset.MaxFileSize+1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestOversizedUploadOfUndeclaredLengthIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	contentType, body := sample.EncodeMultipart("file", padImage(asset.MaxFileSize+(100<<10)))

	response := owner.WithHeader("Content-Type", contentType).Send(http.MethodPut, "/assets/logo", io.MultiReader(bytes.NewReader(body)))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestLargeUploadWithARevokedTokenReceivesThe401(t *testing.T) {
	f := newFixture(t)
	token := f.createSession(ownerEmail).Token
	f.anonymous.WithToken(token).Delete("/auth/session")
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, "http://"+f.address+"/assets/logo", bytes.NewReader(padImage(asset.MaxFileSize)))
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", f.address)
	require.NoError(t, err)
	defer conn.Close()

	// Unlike Go's HTTP client, this one reads nothing until it has sent the whole body.
	require.NoError(t, request.Write(conn))
	response, err := http.ReadResponse(bufio.NewReader(conn), request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestUploadWithoutTheFilePartIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	contentType, body := sample.EncodeMultipart("image", firstImage)

	owner.WithHeader("Content-Type", contentType).Send(http.MethodPut, "/assets/logo", bytes.NewReader(body)).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	owner.WithHeader("Content-Type", "application/json").Send(http.MethodPut, "/assets/logo", strings.NewReader("{}")).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestStorageOutageIsRetryableAndKeepsThePreviousImage(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)

	f.s3.IsFailing.Store(true)
	owner.PutAsset("logo", secondImage).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	owner.Get("/assets/logo").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	f.s3.IsFailing.Store(false)

	assert.Equal(t, firstImage, downloadLogo(owner))
}

func TestSweepKeepsAReplacedObjectDuringItsGracePeriod(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)
	uploadLogo(owner, secondImage)

	f.runSweep()

	assert.Equal(t, 2, f.s3.CountObjects())
}

func TestSweepErasesTheObjectOfADeletedAsset(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)
	owner.Delete("/assets/logo")

	f.endGracePeriods()
	f.runSweep()

	assert.Zero(t, f.s3.CountObjects())
}

func TestConcurrentUploadsLeaveOneObjectAfterTheSweep(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)

	countByCode := sendConcurrently(10, func(index int) apitest.Response { return owner.PutAsset("logo", sample.EncodePNG(index+1, 1)) })
	f.endGracePeriods()
	f.runSweep()

	assert.Equal(t, map[api.ErrorCode]int{"": 10}, countByCode)
	assert.Equal(t, 1, f.s3.CountObjects())
	assert.NotEmpty(t, downloadLogo(owner))
}
