paths:
  /feed:
    get:
      operationId: listFeed
      summary: List the posts of the user and of their current crewmates, newest first
      description: |
        These socket messages keep a loaded feed current:

        | Type | Fields | Sent when |
        | --- | --- | --- |
        | `post.added` | `postId`, `userId` | A session is shared |
        | `post.changed` | `postId`, `userId` | A post is removed, its track changes, or a comment is deleted |
        | `cheer.added`, `cheer.removed` | `postId`, `user` | A cheer changes |
        | `comment.added` | Those of `Comment` | A comment is added |
        | `feed.changed` | | A privacy zone or a block changes what the user may see |
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPage' }

  /posts:
    post:
      operationId: createPost
      summary: Share one of the user's sessions to the feed
      description: >-
        Sharing a session again returns its existing post. A private session gets 409
        `session_private`.
      tags: [Feed]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPost' }

  /posts/{id}:
    get:
      operationId: getPost
      summary: Get a post whose session the user may see
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPost' }
    delete:
      operationId: deletePost
      summary: Remove the user's post with its cheers and comments, and keep its session
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The user's session has no post.

  /posts/{id}/cheer:
    put:
      operationId: addCheer
      summary: Cheer a post
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post, with the user's cheer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPost' }
    delete:
      operationId: removeCheer
      summary: Withdraw the user's cheer
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post, without the user's cheer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPost' }

  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: List the comments of a post, newest first
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
    post:
      operationId: createComment
      summary: Comment on a post
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }

  /posts/{id}/comments/{commentId}:
    delete:
      operationId: deleteComment
      summary: Delete a comment, as its author or as the post's owner
      description: Any other user gets 403 `not_comment_author`.
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: commentId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The post, without the comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPost' }

components:
  schemas:
    FeedPost:
      type: object
      description: >-
        Cheers and comments of users who are hidden from the viewer are neither listed nor counted.
        The owner receives the same `session` as other users.
      required:
        - id
        - sessionId
        - userId
        - user
        - crewName
        - session
        - createdAt
        - cheerCount
        - commentCount
        - isCheered
        - latestCheerers
        - latestComment
      properties:
        id: { type: string, format: uuid, description: Equal to `sessionId`. }
        sessionId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        crewName:
          type: string
          nullable: true
          description: The smallest crew in common with the owner. Null on the viewer's own post.
        session: { $ref: '#/components/schemas/SharedSession' }
        createdAt: { type: string, format: date-time }
        cheerCount: { type: integer }
        commentCount: { type: integer }
        isCheered: { type: boolean, description: Whether the viewer has cheered. }
        latestCheerers:
          type: array
          description: Up to three users, latest first.
          items: { $ref: '#/components/schemas/UserSummary' }
        latestComment:
          allOf: [{ $ref: '#/components/schemas/Comment' }]
          nullable: true
    FeedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/FeedPost' }
        nextCursor: { type: string, nullable: true }
    PostInput:
      type: object
      additionalProperties: false
      required: [sessionId]
      properties:
        sessionId: { type: string, format: uuid }
    Comment:
      type: object
      required: [id, postId, userId, user, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Comment' }
        nextCursor: { type: string, nullable: true }
    CommentInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry returns the same comment.
        text: { type: string, minLength: 1, maxLength: 500 }
