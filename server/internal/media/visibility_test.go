package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func TestItemIsVisibleToMembersAndCommand(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	commander := f.agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander})
	admin := f.agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin})
	cursor := f.author.GetSnapshot().Cursor

	item := f.createPhoto()

	expected := []api.MediaItem{item}
	for _, user := range []*apitest.User{f.author, f.teammate, commander, admin} {
		require.Equal(t, item, apitest.Decode[api.MediaItem](user.Get("/media/"+item.ID.String())))
		require.Equal(t, expected, apitest.Decode[api.MediaItemList](user.Get("/media")).Items)
		require.Equal(t, expected, user.GetSnapshot().MediaPins)
		require.Equal(t, expected, apitest.ListEventData[api.MediaItem](user, cursor, eventlog.MediaCreated))
		user.Get(item.FileURL).RequireStatus(http.StatusOK)
	}
}

func TestItemIsHiddenFromEveryoneElse(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	otherCommander := f.CreateAgency().CreateUser(apitest.UserOptions{Role: api.RoleCommander})
	cursorsByUser := map[*apitest.User]string{}
	for _, user := range []*apitest.User{f.teammate, f.agency.CreateResponder(), otherCommander} {
		cursorsByUser[user] = user.GetSnapshot().Cursor
	}

	item := f.createPhoto()
	f.team.SetMembers(f.author)

	for user, cursor := range cursorsByUser {
		for _, path := range []string{"/media/" + item.ID.String(), item.FileURL, *item.ThumbnailURL} {
			user.Get(path).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
		}
		require.Empty(t, apitest.Decode[api.MediaItemList](user.Get("/media")).Items)
		require.Empty(t, user.GetSnapshot().MediaPins)
		require.Empty(t, apitest.ListEventData[api.MediaItem](user, cursor, eventlog.MediaCreated))
	}
}

func TestSnapshotOmitsItemWithoutPosition(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields := f.newMetadata(api.MediaTypePhoto)
	fields["lat"], fields["lon"] = nil, nil

	f.postFile(f.author, fields, createJPEG(t)).RequireStatus(http.StatusOK)

	require.Empty(t, f.teammate.GetSnapshot().MediaPins)
}

func TestSnapshotOmitsPinOlderThanOneDay(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	f.createPhoto()
	f.Clock.Advance(time.Minute)
	recentItem := f.createPhoto()

	f.Clock.Advance(24 * time.Hour)

	require.Equal(t, []api.MediaItem{recentItem}, f.teammate.GetSnapshot().MediaPins)
}

func TestListPagesFromNewestToOldest(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	var expected []api.MediaItem
	for range 51 {
		expected = append([]api.MediaItem{f.createPhoto()}, expected...)
		f.Clock.Advance(time.Second)
	}

	firstPage := apitest.Decode[api.MediaItemList](f.teammate.Get("/media"))
	secondPage := apitest.Decode[api.MediaItemList](f.teammate.Get("/media?cursor=" + *firstPage.NextCursor))

	require.Equal(t, expected, append(firstPage.Items, secondPage.Items...))
	require.Nil(t, secondPage.NextCursor)
}

func newMediaMessage(conversationID, mediaID uuid.UUID) api.MessageRequest {
	return api.MessageRequest{ID: uuid.New(), ConversationID: conversationID, MediaID: &mediaID, CreatedAt: apitest.StartTime}
}

func TestMessageEmbedsItsItem(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item, cursor := f.createPhoto(), f.teammate.GetSnapshot().Cursor

	f.author.Post("/messages", newMediaMessage(item.ConversationID, item.ID)).RequireStatus(http.StatusOK)

	messages := apitest.ListEventData[api.Message](f.teammate, cursor, eventlog.MessageCreated)
	require.Len(t, messages, 1)
	require.Equal(t, &item, messages[0].Media)
}

func TestMessageRefusesItemOfAnotherAuthorOrConversation(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item := f.createPhoto()
	otherTeam := f.agency.CreateTeam("Engine 2", f.author)

	f.teammate.Post("/messages", newMediaMessage(item.ConversationID, item.ID)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	f.author.Post("/messages", newMediaMessage(otherTeam.ConversationID, item.ID)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}
