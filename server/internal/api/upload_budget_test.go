package api

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOneWorkspaceCannotUseTheWholeUploadBudget(t *testing.T) {
	var budget uploadBudget
	busyWorkspaceID := uuid.New()
	require.True(t, budget.tryReserve(busyWorkspaceID, maxWorkspaceUploadBytes))

	assert.False(t, budget.tryReserve(busyWorkspaceID, minUploadWeight))
	assert.True(t, budget.tryReserve(uuid.New(), maxUploadBytes))
}

func TestFullUploadBudgetRefusesUntilAnUploadEnds(t *testing.T) {
	var budget uploadBudget
	firstWorkspaceID := uuid.New()
	require.True(t, budget.tryReserve(firstWorkspaceID, maxWorkspaceUploadBytes))
	require.True(t, budget.tryReserve(uuid.New(), maxTotalUploadBytes-maxWorkspaceUploadBytes))
	require.False(t, budget.tryReserve(uuid.New(), minUploadWeight))

	budget.release(firstWorkspaceID, maxWorkspaceUploadBytes)

	assert.True(t, budget.tryReserve(uuid.New(), maxUploadBytes))
	assert.NotContains(t, budget.bytesByWorkspace, firstWorkspaceID)
}
