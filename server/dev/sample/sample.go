// Package sample builds request bodies for tests and benchmarks.
package sample

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"time"

	"siteslip/server/api"
	"siteslip/server/dev/standin"
	"siteslip/server/internal/entitlement"
)

// EncodePNG returns a patterned image of the given size.
func EncodePNG(width, height int) []byte {
	return EncodeImageAsPNG(drawPattern(width, height))
}

// EncodeImageAsPNG returns the bytes of a PNG file.
func EncodeImageAsPNG(picture image.Image) []byte {
	var buffer bytes.Buffer
	panicOnError(png.Encode(&buffer, picture))
	return buffer.Bytes()
}

// EncodeJPEG returns a patterned image of the given size.
func EncodeJPEG(width, height int) []byte {
	var buffer bytes.Buffer
	panicOnError(jpeg.Encode(&buffer, drawPattern(width, height), nil))
	return buffer.Bytes()
}

// EncodeMultipart returns a form whose only part is a file.
func EncodeMultipart(partName string, content []byte) (contentType string, body []byte) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	// The default boundary is random, and a benchmark's inputs must depend only on its seed.
	panicOnError(form.SetBoundary("siteslip-sample-boundary"))
	part, err := form.CreateFormFile(partName, "image.png")
	panicOnError(err)
	_, err = part.Write(content)
	panicOnError(err)
	panicOnError(form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// NewVerificationRequest returns a monthly purchase that the stand-in verifier accepts.
func NewVerificationRequest(purchaseID string, expiresAt time.Time) api.VerificationRequest {
	receipt, err := json.Marshal(standin.Receipt{PurchaseID: purchaseID, ProductID: entitlement.MonthlyProductID, ExpiresAt: expiresAt})
	panicOnError(err)
	return api.VerificationRequest{Store: api.StoreAppStore, Receipt: string(receipt)}
}

func drawPattern(width, height int) image.Image {
	pattern := image.NewGray(image.Rect(0, 0, width, height))
	for index := range pattern.Pix {
		pattern.Pix[index] = uint8(index & 0xff)
	}
	return pattern
}

// panicOnError is for encoders that write to memory, which fail only on a programming error.
func panicOnError(err error) {
	if err != nil {
		panic(err)
	}
}
