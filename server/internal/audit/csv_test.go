package audit

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFormulaLikeCellsStayText(t *testing.T) {
	actual := escapeFormulas([]string{"=1+1", "+1 415", "-2", "@cmd", "\t=1", "＝1", "a=b", ""})

	require.Equal(t, []string{"'=1+1", "'+1 415", "'-2", "'@cmd", "'\t=1", "'＝1", "a=b", ""}, actual)
}
