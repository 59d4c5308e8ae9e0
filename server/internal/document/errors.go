package document

import (
	"errors"
	"fmt"
	"image/jpeg"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/faxtiff"
	"faxroom/server/internal/document/pdfrender"
)

const faxSubject = "This fax"

var (
	errEmpty             = errors.New("file is empty")
	errNotFaxFormat      = errors.New("format is neither PDF nor TIFF")
	errUnsupportedFormat = errors.New("format is neither PDF, TIFF nor a supported picture")
	errMalformed         = errors.New("file is malformed")
	errTooManyPages      = errors.New("page count exceeds MaxPageCount")
	errTooManyPixels     = errors.New("page exceeds MaxPagePixelCount or maxPageDecodeBytes")
	errComposedTooLarge  = errors.New("rendered pages exceed maxComposedBytes")

	errRendererBusy = apperror.New(apperror.CodeUnavailable, "The server is busy with other documents. Try again in a moment.")
)

// explainError turns an error that a document's content caused into a refusal, whose message starts
// with subject. A busy renderer is CodeUnavailable. Any other error, and nil, is returned unchanged.
func explainError(err error, subject, field string) error {
	code, cause := apperror.CodeUnreadableDocument, ""
	switch {
	case errors.Is(err, pdfrender.ErrNoInstance):
		return errors.Join(errRendererBusy, err)
	case errors.Is(err, errEmpty):
		cause = "is empty."
	case errors.Is(err, errNotFaxFormat):
		cause = "isn't a PDF or TIFF file, so it can't be shown."
	case errors.Is(err, errUnsupportedFormat):
		cause = "isn't a PDF, JPEG, PNG or TIFF file. Save it as one of those and try again."
	case errors.Is(err, pdfrender.ErrPasswordRequired):
		cause = "is protected by a password. Use a copy without one."
	case errors.Is(err, pdfrender.ErrTooComplex):
		cause = "is too complex to read. Try a copy with a lower resolution."
	case errors.Is(err, errTooManyPages), errors.Is(err, faxtiff.ErrTooManyPages):
		code, cause = apperror.CodeTooLarge, fmt.Sprintf("has more than %d pages.", MaxPageCount)
	case errors.Is(err, errTooManyPixels):
		code, cause = apperror.CodeTooLarge, "is too large a picture to read."
	case errors.Is(err, faxtiff.ErrUnsupported):
		cause = "is a kind of TIFF that can't be read. Try it as a PDF."
	case errors.As(err, new(jpeg.UnsupportedError)):
		cause = "is a kind of JPEG that can't be read. Try it as a PDF or PNG."
	case errors.Is(err, errComposedTooLarge):
		code, cause = apperror.CodeTooLarge, "makes this fax too large to send. Send it in smaller parts."
	case errors.Is(err, errMalformed), errors.Is(err, pdfrender.ErrMalformed):
		cause = "is damaged and can't be read."
	default:
		return err
	}
	return &apperror.Error{Code: code, Message: subject + " " + cause, Field: field}
}

func wrapMalformed(err error) error {
	return fmt.Errorf("%w: %w", errMalformed, err)
}

func describeFaxPage(pageNumber int) string {
	return fmt.Sprintf("Page %d of this fax", pageNumber)
}

func describeMissingPage(pageNumber int) string {
	return fmt.Sprintf("This fax has no page %d.", pageNumber)
}
