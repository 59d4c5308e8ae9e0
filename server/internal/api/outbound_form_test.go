package api

import (
	"bytes"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/fax"
)

func readFormFields(t *testing.T, fields ...[2]string) (fax.OutboundForm, error) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, field := range fields {
		require.NoError(t, writer.WriteField(field[0], field[1]))
	}
	require.NoError(t, writer.Close())
	return readOutboundForm(multipart.NewReader(&body, writer.Boundary()))
}

func TestSecondNumberIsRefusedRatherThanReplacingTheFirst(t *testing.T) {
	_, err := readFormFields(t, [2]string{"toNumber", "+14155550142"}, [2]string{"toNumber", "+14155550163"})

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, "toNumber", actual.Field)
}

func TestEmptyOptionalFieldIsAbsent(t *testing.T) {
	actual, err := readFormFields(t, [2]string{"toNumber", "+14155550142"}, [2]string{"replyToFaxId", ""})

	require.NoError(t, err)
	assert.Nil(t, actual.ReplyToFaxID)
}

func TestAnyFileNameBecomesOneLineOfStorableText(t *testing.T) {
	for name, expected := range map[string]string{
		"100%.pdf":               "100%.pdf",
		"caf\xe9.pdf":            "caf\uFFFD.pdf",
		"a%00b%0Ac.pdf":          "abc.pdf",
		"\u202efdp.png":          "fdp.png",
		"":                       "Attachment 3",
		strings.Repeat("é", 300): strings.Repeat("é", maxFileNameLength),
	} {
		assert.Equal(t, expected, cleanFileName(name, 3))
	}
}
