package integrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestPrivateProjectSendsInstallerOnlyTheirOwnEvents(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	c.createItem(t, JSON{"title": "Budget review"})
	c.createItem(t, JSON{"title": "Stall setup", "assigneeIds": []uuid.UUID{contributor.user.ID}})

	c.server.RunSyncs(t)

	assert.Equal(t, "Stall setup", contributor.getOnlyEvent(t).Title)
}

func TestSwitchToTransparentSendsRevealedEvents(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	c.exportItem(t)

	c.makeTransparent(t)
	c.server.RunSyncs(t)

	assert.Len(t, contributor.listEvents(), 1)
}

func TestEditOfItemHiddenFromInstallerDoesNotReachTheirEvent(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	created, _ := c.exportItem(t, JSON{"assigneeIds": []uuid.UUID{contributor.user.ID}})

	c.user.UpdateItem(t, created, JSON{"removeAssigneeIds": []uuid.UUID{contributor.user.ID}, "title": "Confidential"})
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, "Site walk", contributor.getOnlyEvent(t).Title)
}

func TestEventEditDoesNotReachItemHiddenFromInstaller(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	created, _ := c.exportItem(t, JSON{"assigneeIds": []uuid.UUID{contributor.user.ID}})
	c.user.UpdateItem(t, created, JSON{"removeAssigneeIds": []uuid.UUID{contributor.user.ID}})

	contributor.fake.EditEvent(contributor.getOnlyEvent(t).ID, setStart(eventStart.Add(day)))
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, eventStart, c.getOnlyItem(t).StartAt.MustGet())
}

func TestItemDeletedWhileHiddenKeepsInstallersEventOnceRevealed(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	created, _ := c.exportItem(t, JSON{"assigneeIds": []uuid.UUID{contributor.user.ID}})
	c.user.UpdateItem(t, created, JSON{"removeAssigneeIds": []uuid.UUID{contributor.user.ID}})
	c.user.DeleteItem(t, created)
	c.advancePastUndoPeriod(t)

	c.makeTransparent(t)
	c.server.RunSyncs(t)

	assert.Len(t, contributor.listEvents(), 1)
}

func TestItemDeletedWhileHiddenLeavesProjectVersionAlone(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	created, _ := c.exportItem(t, JSON{"assigneeIds": []uuid.UUID{contributor.user.ID}})
	c.user.UpdateItem(t, created, JSON{"removeAssigneeIds": []uuid.UUID{contributor.user.ID}})
	c.user.DeleteItem(t, created)
	c.advancePastUndoPeriod(t)
	c.sync(t)
	expected := c.getProjectVersion(t)

	c.advanceClock(t, day)

	assert.Equal(t, expected, c.getProjectVersion(t))
}
