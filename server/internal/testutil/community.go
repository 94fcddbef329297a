package testutil

import (
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
)

// CreatePost publishes a post and returns its id. Like the factories below, it first advances the clock by a second.
func (c *Client) CreatePost(text string, photoURLs ...string) uuid.UUID {
	c.server.Clock.Advance(time.Second)
	input := api.NewPost{ID: uuid.New(), Topic: api.PostTopicGeneral, Text: text, PhotoUrls: append([]string{}, photoURLs...)}
	return Decode[api.Post](c.Post("/posts", input)).ID
}

// CreateComment comments on a post and returns the comment's id.
func (c *Client) CreateComment(postID uuid.UUID, text string) uuid.UUID {
	return c.createReply("/posts/"+postID.String()+"/comments", text)
}

// CreateListing publishes a listing that is on sale and returns its id.
func (c *Client) CreateListing(title string, photoURLs ...string) uuid.UUID {
	c.server.Clock.Advance(time.Second)
	input := api.NewListing{ID: uuid.New(), Title: title, Price: 10000, State: api.ListingStateOnSale, PhotoUrls: append([]string{}, photoURLs...)}
	return Decode[api.Listing](c.Post("/listings", input)).ID
}

// OpenChat returns the path of the user's chat about a listing.
func (c *Client) OpenChat(listingID uuid.UUID) string {
	return "/chats/" + Decode[api.Chat](c.Put("/listings/"+listingID.String()+"/chat", nil)).ID.String()
}

// CreateChatMessage sends a message to the chat at chatPath and returns the message's id.
func (c *Client) CreateChatMessage(chatPath, text string) uuid.UUID {
	return c.createReply(chatPath+"/messages", text)
}

// ListPostTexts returns the text of each post in the feed. query is empty or starts with "?".
func (c *Client) ListPostTexts(query string) []string {
	texts := []string{}
	for _, post := range Decode[api.PostPage](c.Get("/posts" + query)).Items {
		texts = append(texts, post.Text)
	}
	return texts
}

func (c *Client) createReply(path, text string) uuid.UUID {
	c.server.Clock.Advance(time.Second)
	input := api.NewReply{ID: uuid.New(), Text: text}
	c.Post(path, input).RequireSuccess()
	return input.ID
}

// CountQueuedItems returns the count of the console's work queue name, which is 0 when the queue is absent.
func (c *Client) CountQueuedItems(name string) int {
	for _, queue := range Decode[api.Home](c.Get("/home")).Queues {
		if queue.Name == name {
			return queue.Count
		}
	}
	return 0
}
