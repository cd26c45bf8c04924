package importfile

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"tercet/server/internal/api"
)

type trelloBoard struct {
	Lists      []trelloList
	Cards      []trelloCard
	Members    []trelloMember
	Checklists []trelloChecklist
	Actions    []trelloAction
}

type trelloList struct {
	ID, Name string
	Closed   bool
}

type trelloMember struct{ ID, FullName string }

type trelloCard struct {
	ID, Name, Desc, IDList string
	Closed, DueComplete    bool
	Start, Due             *time.Time
	DateLastActivity       *time.Time
	IDMembers              []string
	Labels                 []struct{ Name, Color string }
	Attachments            []struct{ Name, URL string }
}

type trelloChecklist struct {
	IDCard     string
	Pos        float64
	CheckItems []trelloCheckItem
}

type trelloCheckItem struct {
	Name, State string
	Pos         float64
}

type trelloAction struct {
	Type          string
	Date          *time.Time
	MemberCreator trelloMember
	Data          struct {
		Text string
		Card struct{ ID string }
	}
}

// parseTrelloBoard imports cards as tasks, and lists and labels as tags.
func parseTrelloBoard(text []byte) (*Result, error) {
	var board trelloBoard
	if err := decodeJSON(text, &board); err != nil {
		return nil, err
	}
	listsByID := map[string]trelloList{}
	for _, list := range board.Lists {
		listsByID[list.ID] = list
	}
	memberNamesByID := map[string]string{}
	for _, member := range board.Members {
		memberNamesByID[member.ID] = member.FullName
	}

	result := &Result{Format: api.ImportFormatTrello}
	draftsByCardID := map[string]*Draft{}
	for index, card := range board.Cards {
		list := listsByID[card.IDList]
		if card.Closed || list.Closed {
			result.SkipRow(index+1, card.Name, api.ImportProblemCodeArchived)
			continue
		}
		draft := readTrelloCard(index+1, card, list, memberNamesByID)
		draftsByCardID[card.ID] = draft
		result.Drafts = append(result.Drafts, draft)
	}
	addTrelloChecklists(draftsByCardID, board.Checklists)
	addTrelloComments(draftsByCardID, board.Actions)
	return result, nil
}

func readTrelloCard(row int, card trelloCard, list trelloList, memberNamesByID map[string]string) *Draft {
	draft := newTaskDraft(row, card.Name, card.Desc)
	draft.DueAt, draft.StartAt = card.Due, card.Start
	draft.IsDone = card.DueComplete || strings.EqualFold(list.Name, "done")
	if draft.IsDone {
		draft.DoneAt = card.DateLastActivity
	}
	draft.Tags = []string{list.Name}
	for _, label := range card.Labels {
		draft.Tags = append(draft.Tags, cmp.Or(label.Name, label.Color))
	}
	for _, memberID := range card.IDMembers {
		if name := memberNamesByID[memberID]; name != "" {
			draft.Assignees = append(draft.Assignees, api.ExportedPerson{Name: name})
		}
	}
	// Attachment URLs need a Trello login, so they are kept as links.
	for _, attachment := range card.Attachments {
		draft.appendToBody(attachment.Name, attachment.URL)
	}
	return draft
}

func addTrelloChecklists(draftsByCardID map[string]*Draft, checklists []trelloChecklist) {
	slices.SortStableFunc(checklists, func(a, b trelloChecklist) int { return cmp.Compare(a.Pos, b.Pos) })
	for _, checklist := range checklists {
		draft := draftsByCardID[checklist.IDCard]
		if draft == nil {
			continue
		}
		slices.SortStableFunc(checklist.CheckItems, func(a, b trelloCheckItem) int { return cmp.Compare(a.Pos, b.Pos) })
		for _, entry := range checklist.CheckItems {
			draft.Checklist = append(draft.Checklist, api.ExportedChecklistEntry{Text: entry.Name, Done: entry.State == "complete"})
		}
	}
}

// addTrelloComments adds comments oldest first; actions are listed newest first.
func addTrelloComments(draftsByCardID map[string]*Draft, actions []trelloAction) {
	for _, action := range slices.Backward(actions) {
		if draft := draftsByCardID[action.Data.Card.ID]; draft != nil && action.Type == "commentCard" {
			draft.Comments = append(draft.Comments, api.ExportedComment{
				AuthorName: action.MemberCreator.FullName,
				Text:       action.Data.Text,
				CreatedAt:  action.Date,
			})
		}
	}
}
