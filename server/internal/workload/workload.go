// Package workload counts each member's assigned items, in total and for each day of a week.
package workload

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/localday"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/sqlexpr"
)

const daysPerWeek = 7

// Service serves the workload operation of the API.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// List returns a page of workloads, counting only the items that actor sees.
func (s *Service) List(
	ctx context.Context, actor access.Actor, projectID uuid.UUID, params api.ListWorkloadsParams,
) (api.WorkloadPage, error) {
	after, err := database.DecodeCursor[uuid.UUID](params.Cursor)
	if err != nil {
		return api.WorkloadPage{}, err
	}
	weekStart := findMonday(s.platform.Clock.Now(), actor.Location())
	if params.WeekStart != nil {
		weekStart = params.WeekStart.Time
	}
	if err := item.ValidateYear("weekStart", weekStart); err != nil {
		return api.WorkloadPage{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	viewer, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.WorkloadPage{}, err
	}

	query := db.Table("memberships").Where("project_id = ? AND status = 'active' AND user_id > ?", projectID, optional.Get(after))
	if params.UserID != nil {
		query = query.Where("user_id = ANY(?)", database.UUIDArray(*params.UserID))
	}
	var userIDs []uuid.UUID
	if err := query.Order("user_id").Limit(database.PageSize+1).Pluck("user_id", &userIDs).Error; err != nil {
		return api.WorkloadPage{}, fmt.Errorf("list members of project %s: %w", projectID, err)
	}
	userIDs, nextCursor := database.CutPage(userIDs, func(last uuid.UUID) uuid.UUID { return last })

	workloads := optional.MapList(userIDs, func(userID uuid.UUID) api.Workload { return newWorkload(userID, weekStart) })
	counter := newCounter(db, viewer, workloads)
	if err := counter.countByType(); err != nil {
		return api.WorkloadPage{}, err
	}
	if err := counter.countByDay(weekStart, actor.Location()); err != nil {
		return api.WorkloadPage{}, err
	}
	return api.WorkloadPage{Data: workloads, NextCursor: nextCursor}, nil
}

func findMonday(now time.Time, location *time.Location) time.Time {
	today, _ := localday.SplitInstant(now, location)
	return today.AddDate(0, 0, -int(today.Weekday()-time.Monday+daysPerWeek)%daysPerWeek)
}

func newWorkload(userID uuid.UUID, weekStart time.Time) api.Workload {
	days := make([]api.WorkloadDay, daysPerWeek)
	for index := range days {
		days[index].Date = types.Date{Time: weekStart.AddDate(0, 0, index)}
	}
	return api.Workload{UserID: userID, Days: days}
}

// counter fills in the counts of a page of workloads.
type counter struct {
	// assignments selects the visible items of those members, once per assignee.
	assignments *gorm.DB
	viewer      access.Member
	workloads   map[uuid.UUID]*api.Workload
}

func newCounter(db *gorm.DB, viewer access.Member, workloads []api.Workload) counter {
	byUserID := make(map[uuid.UUID]*api.Workload, len(workloads))
	userIDs := make(database.UUIDArray, len(workloads))
	for index := range workloads {
		userIDs[index] = workloads[index].UserID
		byUserID[userIDs[index]] = &workloads[index]
	}
	assignments := db.Table("items").Joins("JOIN item_assignees assignees ON assignees.item_id = items.id").
		Where(viewer.VisibleItems()).Where("items.deleted_at IS NULL").
		Where("assignees.project_id = ? AND assignees.user_id = ANY(?)", viewer.ProjectID, userIDs)
	return counter{assignments: assignments.Session(&gorm.Session{}), viewer: viewer, workloads: byUserID}
}

func (c counter) countByType() error {
	var rows []struct {
		UserID                           uuid.UUID
		TaskCount, EventCount, NoteCount int
	}
	err := c.assignments.Select(`assignees.user_id,
		count(*) FILTER (WHERE items.type = 'task') AS task_count,
		count(*) FILTER (WHERE items.type = 'event') AS event_count,
		count(*) FILTER (WHERE items.type = 'note') AS note_count`).Group("assignees.user_id").Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("count assignments by type: %w", err)
	}
	for _, row := range rows {
		workload := c.workloads[row.UserID]
		workload.TaskCount, workload.EventCount, workload.NoteCount = row.TaskCount, row.EventCount, row.NoteCount
	}
	return nil
}

func (c counter) countByDay(weekStart time.Time, location *time.Location) error {
	dayConditions := make([]any, daysPerWeek)
	for index := range dayConditions {
		date := weekStart.AddDate(0, 0, index)
		dayConditions[index] = item.BuildDaysCondition(localday.NewRange(date, date, location))
	}
	week := localday.NewRange(weekStart, weekStart.AddDate(0, 0, daysPerWeek-1), location)
	isPending := item.BuildDoneCondition(c.viewer.UserID, false)

	var rows []struct {
		UserID                                          uuid.UUID
		DayNumber, DoneCount, OpenCount, ScheduledCount int
	}
	err := c.assignments.Select(`assignees.user_id, days.day_number,
		count(*) FILTER (WHERE NOT (?)) AS done_count,
		count(*) FILTER (WHERE ? AND items.type <> 'event') AS open_count,
		count(*) FILTER (WHERE ? AND items.type = 'event') AS scheduled_count`, isPending, isPending, isPending).
		Joins(`JOIN unnest(ARRAY[?, ?, ?, ?, ?, ?, ?]) WITH ORDINALITY AS days (is_touched, day_number)
			ON days.is_touched`, dayConditions...).
		Where(item.BuildIndexedDaysCondition(gorm.Expr("items.project_id = ?", c.viewer.ProjectID), week)).
		// This always holds, and lets the planner combine the two partial indexes on sort_at.
		Where(sqlexpr.Or(isPending, item.BuildDoneCondition(c.viewer.UserID, true))).
		Group("assignees.user_id, days.day_number").Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("count assignments by day: %w", err)
	}
	for _, row := range rows {
		day := &c.workloads[row.UserID].Days[row.DayNumber-1]
		day.DoneCount, day.OpenCount, day.ScheduledCount = row.DoneCount, row.OpenCount, row.ScheduledCount
	}
	return nil
}
