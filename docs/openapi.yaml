openapi: 3.0.3
info:
  title: Sunup
  description: A daily launch board for indie products, ranked only by upvotes
  version: 1.0.0
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
  schemas:
    Product:
      type: object
      required:
        - id
        - name
        - tagline
        - logoUrl
        - launchDay
        - rank
        - voteCount
        - version
        - commentCount
        - makerIds
        - categories
        - createdAt
      properties:
        id:
          type: string
          pattern: ^[^\u0000]{1,100}$
        name:
          type: string
        tagline:
          type: string
        logoUrl:
          type: string
          nullable: true
        launchDay:
          type: string
          description: A UTC date, YYYY-MM-DD
        rank:
          type: integer
        voteCount:
          type: integer
        version:
          type: integer
        commentCount:
          type: integer
        makerIds:
          type: array
          items:
            type: string
            pattern: ^[^\u0000]{1,100}$
        categories:
          type: array
          items:
            type: object
            required:
              - id
              - slug
              - name
            properties:
              id:
                type: string
                pattern: ^[^\u0000]{1,100}$
              slug:
                type: string
              name:
                type: string
            additionalProperties: false
        createdAt:
          type: string
          format: date-time
      additionalProperties: false
    Member:
      type: object
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - bio
        - followerCount
        - followingCount
        - version
      properties:
        id:
          type: string
          pattern: ^[^\u0000]{1,100}$
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        bio:
          type: string
        followerCount:
          type: integer
        followingCount:
          type: integer
        version:
          type: integer
      additionalProperties: false
    Refusal:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
      additionalProperties: false
paths:
  /api/health:
    get:
      summary: Whether the database answers
      tags:
        - health
      security: &a4 []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me:
    get:
      summary: The signed-in member
      tags:
        - me
      security: &a2
        - &a1
          session: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    patch:
      summary: Change the member's name, handle, bio or website
      tags:
        - me
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                displayName:
                  type: string
                handle:
                  type: string
                bio:
                  type: string
                websiteUrl:
                  type: string
              additionalProperties: false
      security: &a3
        - *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Delete the account, and sign out all its devices
      tags:
        - me
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/prefs:
    patch:
      summary: Switch kinds of push on or off
      tags:
        - me
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                upvotes:
                  type: boolean
                comments:
                  type: boolean
                follows:
                  type: boolean
              additionalProperties: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - upvotes
                  - comments
                  - follows
                properties:
                  upvotes:
                    type: boolean
                  comments:
                    type: boolean
                  follows:
                    type: boolean
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/avatar:
    put:
      summary: Replace the avatar with the one file in a multipart form
      tags:
        - me
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Remove the avatar
      tags:
        - me
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/session:
    delete:
      summary: Sign out on this device
      tags:
        - session
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/providers:
    get:
      summary: The sign-in providers that are set up
      tags:
        - auth
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - providers
                properties:
                  providers:
                    type: array
                    items:
                      type: string
                      enum:
                        - apple
                        - google
                        - github
                        - x
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/{provider}/start:
    post:
      summary: Start a sign-in
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - client
              properties:
                client:
                  type: string
                  enum:
                    - phone
                    - web
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - authorizeUrl
                  - verifier
                  - state
                properties:
                  authorizeUrl:
                    type: string
                  verifier:
                    type: string
                  state:
                    type: string
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/{provider}:
    post:
      summary: Trade the provider's code for a session
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - state
                - verifier
              properties:
                code:
                  type: string
                  maxLength: 2048
                  minLength: 1
                state:
                  type: string
                  maxLength: 2048
                  minLength: 1
                verifier:
                  type: string
                  maxLength: 2048
                  minLength: 1
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - token
                  - user
                  - isNew
                properties:
                  token:
                    type: string
                  user:
                    type: object
                    required:
                      - id
                      - handle
                      - displayName
                      - avatarUrl
                      - bio
                      - followerCount
                      - followingCount
                      - version
                      - websiteUrl
                      - suspended
                      - moderator
                      - providers
                      - prefs
                    properties:
                      id:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                      handle:
                        type: string
                      displayName:
                        type: string
                      avatarUrl:
                        type: string
                        nullable: true
                      bio:
                        type: string
                      followerCount:
                        type: integer
                      followingCount:
                        type: integer
                      version:
                        type: integer
                      websiteUrl:
                        type: string
                      suspended:
                        type: boolean
                      moderator:
                        type: boolean
                      providers:
                        type: array
                        items:
                          type: string
                      prefs:
                        type: object
                        required:
                          - upvotes
                          - comments
                          - follows
                        properties:
                          upvotes:
                            type: boolean
                          comments:
                            type: boolean
                          follows:
                            type: boolean
                        additionalProperties: false
                    additionalProperties: false
                  isNew:
                    type: boolean
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/{provider}/callback:
    get:
      summary: Where Google, GitHub and X send people back
      tags:
        - auth
      parameters:
        - schema:
            type: string
            maxLength: 2048
          in: query
          name: code
          required: false
        - schema:
            type: string
            maxLength: 2048
          in: query
          name: state
          required: false
        - schema:
            type: string
            maxLength: 2048
          in: query
          name: error
          required: false
        - schema:
            type: string
            maxLength: 2048
          in: query
          name: user
          required: false
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a4
      responses:
        "303":
          description: On to the client
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Where Apple sends people back, with a form
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                code:
                  type: string
                  maxLength: 2048
                state:
                  type: string
                  maxLength: 2048
                error:
                  type: string
                  maxLength: 2048
                user:
                  type: string
                  maxLength: 2048
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a4
      responses:
        "303":
          description: On to the client
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/providers:
    get:
      summary: The member's ways to sign in
      tags:
        - me
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - provider
                        - login
                      properties:
                        provider:
                          type: string
                          enum:
                            - apple
                            - google
                            - github
                            - x
                        login:
                          type: string
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/providers/{provider}/start:
    post:
      summary: Start linking a provider
      tags:
        - me
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - client
              properties:
                client:
                  type: string
                  enum:
                    - phone
                    - web
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - authorizeUrl
                  - verifier
                  - state
                properties:
                  authorizeUrl:
                    type: string
                  verifier:
                    type: string
                  state:
                    type: string
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/providers/{provider}:
    post:
      summary: Link a provider, from the session that started
      tags:
        - me
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - state
                - verifier
              properties:
                code:
                  type: string
                  maxLength: 2048
                  minLength: 1
                state:
                  type: string
                  maxLength: 2048
                  minLength: 1
                verifier:
                  type: string
                  maxLength: 2048
                  minLength: 1
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Unlink a provider, unless it is the last
      tags:
        - me
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
              - github
              - x
          in: path
          name: provider
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - suspended
                  - moderator
                  - providers
                  - prefs
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  suspended:
                    type: boolean
                  moderator:
                    type: boolean
                  providers:
                    type: array
                    items:
                      type: string
                  prefs:
                    type: object
                    required:
                      - upvotes
                      - comments
                      - follows
                    properties:
                      upvotes:
                        type: boolean
                      comments:
                        type: boolean
                      follows:
                        type: boolean
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/products/{id}:
    get:
      summary: A product with its description, website and makers
      tags:
        - products
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - tagline
                  - logoUrl
                  - launchDay
                  - rank
                  - voteCount
                  - version
                  - commentCount
                  - makerIds
                  - categories
                  - createdAt
                  - description
                  - websiteUrl
                  - makers
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  name:
                    type: string
                  tagline:
                    type: string
                  logoUrl:
                    type: string
                    nullable: true
                  launchDay:
                    type: string
                    description: A UTC date, YYYY-MM-DD
                  rank:
                    type: integer
                  voteCount:
                    type: integer
                  version:
                    type: integer
                  commentCount:
                    type: integer
                  makerIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[^\u0000]{1,100}$
                  categories:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - slug
                        - name
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        slug:
                          type: string
                        name:
                          type: string
                      additionalProperties: false
                  createdAt:
                    type: string
                    format: date-time
                  description:
                    type: string
                  websiteUrl:
                    type: string
                  makers:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/days/{day}:
    get:
      summary: A day's launches in rank order
      tags:
        - days
      parameters:
        - schema:
            type: boolean
          in: query
          name: previous
          required: false
          description: Add the day before
        - schema:
            type: string
          in: path
          name: day
          required: true
          description: YYYY-MM-DD, or `today`
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - day
                  - today
                  - items
                  - nearestDay
                properties:
                  day:
                    type: string
                    description: A UTC date, YYYY-MM-DD
                  today:
                    type: string
                    description: A UTC date, YYYY-MM-DD
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nearestDay:
                    type: string
                    description: A UTC date, YYYY-MM-DD
                    nullable: true
                  previous:
                    type: object
                    required:
                      - day
                      - today
                      - items
                      - nearestDay
                    properties:
                      day:
                        type: string
                        description: A UTC date, YYYY-MM-DD
                      today:
                        type: string
                        description: A UTC date, YYYY-MM-DD
                      items:
                        type: array
                        items:
                          $ref: "#/components/schemas/Product"
                      nearestDay:
                        type: string
                        description: A UTC date, YYYY-MM-DD
                        nullable: true
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/trending:
    get:
      summary: The 100 most voted launches of the last 7, 30 or 365 days
      tags:
        - trending
      parameters:
        - schema:
            type: string
            enum:
              - week
              - month
              - year
            default: week
          in: query
          name: period
          required: false
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/activity:
    get:
      summary: The member's Activity, newest first, one item for each event
      tags:
        - activity
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - unreadCount
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - type
                        - actor
                        - productId
                        - productName
                        - commentId
                        - excerpt
                        - isReply
                        - createdAt
                        - read
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        type:
                          type: string
                          enum:
                            - upvote
                            - comment
                            - follow
                        actor:
                          $ref: "#/components/schemas/Member"
                        productId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        productName:
                          type: string
                          nullable: true
                        commentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        excerpt:
                          type: string
                          nullable: true
                        isReply:
                          type: boolean
                        createdAt:
                          type: string
                          format: date-time
                        read:
                          type: boolean
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  unreadCount:
                    type: integer
                    description: Counted up to 100
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/activity/groups:
    get:
      summary: The member's Activity, with a product's upvotes of one day as one item
      tags:
        - activity
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - unreadCount
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - type
                        - actor
                        - productId
                        - productName
                        - commentId
                        - excerpt
                        - isReply
                        - createdAt
                        - read
                        - count
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        type:
                          type: string
                          enum:
                            - upvote
                            - comment
                            - follow
                        actor:
                          $ref: "#/components/schemas/Member"
                        productId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        productName:
                          type: string
                          nullable: true
                        commentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        excerpt:
                          type: string
                          nullable: true
                        isReply:
                          type: boolean
                        createdAt:
                          type: string
                          format: date-time
                        read:
                          type: boolean
                        count:
                          type: integer
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  unreadCount:
                    type: integer
                    description: Counted up to 100
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/activity/read:
    post:
      summary: "Mark Activity as read: all of it, or up to one item"
      tags:
        - activity
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                untilId:
                  type: string
                  pattern: ^[^\u0000]{1,100}$
              additionalProperties: false
              nullable: true
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/devices:
    post:
      summary: Have pushes queued for this session, until it ends
      tags:
        - devices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - token
                - platform
              properties:
                token:
                  type: string
                  minLength: 1
                  maxLength: 4096
                platform:
                  type: string
                  enum:
                    - ios
                    - android
                    - web
              additionalProperties: false
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/pushes:
    get:
      summary: The pushes that this session's device has not acknowledged, oldest first
      tags:
        - pushes
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a2
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - type
                        - title
                        - body
                        - link
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        type:
                          type: string
                          enum:
                            - upvote
                            - comment
                            - follow
                        title:
                          type: string
                        body:
                          type: string
                        link:
                          type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/pushes/ack:
    post:
      summary: Acknowledge pushes, so that they are not collected again
      tags:
        - pushes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ids
              properties:
                ids:
                  type: array
                  items:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  maxItems: 1000
              additionalProperties: false
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/votes/{productId}:
    put:
      summary: Upvote a product; a repeat changes nothing
      tags:
        - votes
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: productId
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - productId
                  - voteCount
                  - version
                  - voted
                properties:
                  productId:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  voteCount:
                    type: integer
                  version:
                    type: integer
                  voted:
                    type: boolean
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Take an upvote back; a repeat changes nothing
      tags:
        - votes
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: productId
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - productId
                  - voteCount
                  - version
                  - voted
                properties:
                  productId:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  voteCount:
                    type: integer
                  version:
                    type: integer
                  voted:
                    type: boolean
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/products/{id}/figures:
    get:
      summary: A product's rank, gap to the next rank and votes by hour
      tags:
        - products
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - productId
                  - voteCount
                  - version
                  - launchDay
                  - rank
                  - votesBehind
                  - votesLastHour
                  - votesByHour
                properties:
                  productId:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  voteCount:
                    type: integer
                  version:
                    type: integer
                  launchDay:
                    type: string
                    description: A UTC date, YYYY-MM-DD
                  rank:
                    type: integer
                  votesBehind:
                    type: integer
                    nullable: true
                  votesLastHour:
                    type: integer
                  votesByHour:
                    type: array
                    items:
                      type: integer
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/upvotes:
    get:
      summary: The products that the member upvoted, latest first
      tags:
        - me
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/follows/{makerId}:
    put:
      summary: Follow a member; a repeat changes nothing
      tags:
        - follows
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: makerId
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - following
                  - followerCount
                  - version
                properties:
                  following:
                    type: boolean
                  followerCount:
                    type: integer
                  version:
                    type: integer
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Stop following a member; a repeat changes nothing
      tags:
        - follows
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: makerId
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - following
                  - followerCount
                  - version
                properties:
                  following:
                    type: boolean
                  followerCount:
                    type: integer
                  version:
                    type: integer
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/users/{id}/followers:
    get:
      summary: Those who follow a member, latest first
      tags:
        - users
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: A member's id, or @ and their handle
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/users/{id}/following:
    get:
      summary: Those whom a member follows, latest first
      tags:
        - users
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: A member's id, or @ and their handle
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/blocks/{userId}:
    put:
      summary: Block a member, which ends the follows between the two
      tags:
        - blocks
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: userId
          required: true
      security: *a3
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Unblock a member
      tags:
        - blocks
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: userId
          required: true
      security: *a3
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/blocks:
    get:
      summary: Those whom the member blocked, latest first
      tags:
        - blocks
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/relations:
    get:
      summary: What the member upvoted, and whom they follow or blocked
      tags:
        - me
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - votedProductIds
                  - followingIds
                  - blockedIds
                properties:
                  votedProductIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[^\u0000]{1,100}$
                  followingIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[^\u0000]{1,100}$
                  blockedIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[^\u0000]{1,100}$
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/relations/{userId}:
    get:
      summary: Whether someone follows the member
      tags:
        - me
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: userId
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - followsYou
                properties:
                  followsYou:
                    type: boolean
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/users/{id}:
    get:
      summary: A member's profile, with the figures of their launches
      tags:
        - users
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: A member's id, or @ and their handle
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - handle
                  - displayName
                  - avatarUrl
                  - bio
                  - followerCount
                  - followingCount
                  - version
                  - websiteUrl
                  - imported
                  - createdAt
                  - launchCount
                  - upvotesReceived
                  - daysWon
                  - topThreeFinishes
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  handle:
                    type: string
                  displayName:
                    type: string
                  avatarUrl:
                    type: string
                    nullable: true
                  bio:
                    type: string
                  followerCount:
                    type: integer
                  followingCount:
                    type: integer
                  version:
                    type: integer
                  websiteUrl:
                    type: string
                  imported:
                    type: boolean
                  createdAt:
                    type: string
                    format: date-time
                  launchCount:
                    type: integer
                  upvotesReceived:
                    type: integer
                  daysWon:
                    type: integer
                  topThreeFinishes:
                    type: integer
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/users/{id}/products:
    get:
      summary: A member's launches, newest first
      tags:
        - users
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: A member's id, or @ and their handle
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/launches:
    get:
      summary: The member's launches, scheduled ones too, newest first
      tags:
        - me
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - tagline
                        - logoUrl
                        - launchDay
                        - rank
                        - voteCount
                        - version
                        - commentCount
                        - makerIds
                        - categories
                        - createdAt
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        name:
                          type: string
                        tagline:
                          type: string
                        logoUrl:
                          type: string
                          nullable: true
                        launchDay:
                          type: string
                          description: A UTC date, YYYY-MM-DD
                        rank:
                          type: integer
                          nullable: true
                        voteCount:
                          type: integer
                        version:
                          type: integer
                        commentCount:
                          type: integer
                        makerIds:
                          type: array
                          items:
                            type: string
                            pattern: ^[^\u0000]{1,100}$
                        categories:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - slug
                              - name
                            properties:
                              id:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                              slug:
                                type: string
                              name:
                                type: string
                            additionalProperties: false
                        createdAt:
                          type: string
                          format: date-time
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/feed:
    get:
      summary: Launches by the makers whom the member follows, newest first
      tags:
        - me
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - readAt
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - tagline
                        - logoUrl
                        - launchDay
                        - rank
                        - voteCount
                        - version
                        - commentCount
                        - makerIds
                        - categories
                        - createdAt
                        - isNew
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        name:
                          type: string
                        tagline:
                          type: string
                        logoUrl:
                          type: string
                          nullable: true
                        launchDay:
                          type: string
                          description: A UTC date, YYYY-MM-DD
                        rank:
                          type: integer
                        voteCount:
                          type: integer
                        version:
                          type: integer
                        commentCount:
                          type: integer
                        makerIds:
                          type: array
                          items:
                            type: string
                            pattern: ^[^\u0000]{1,100}$
                        categories:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - slug
                              - name
                            properties:
                              id:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                              slug:
                                type: string
                              name:
                                type: string
                            additionalProperties: false
                        createdAt:
                          type: string
                          format: date-time
                        isNew:
                          type: boolean
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  readAt:
                    type: string
                    format: date-time
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/feed/seen:
    post:
      summary: Note a visit to the feed, so that what it showed is not new
      tags:
        - me
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - readAt
              properties:
                readAt:
                  type: string
                  pattern: ^2\d{3}-\d\d-\d\dT[\d:.]{8,12}Z$
                  description: The `readAt` of the feed that was shown
              additionalProperties: false
      security: *a2
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/me/suggestions:
    get:
      summary: Makers to follow, by upvotes received in the last 30 days
      tags:
        - me
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - handle
                        - displayName
                        - avatarUrl
                        - bio
                        - followerCount
                        - followingCount
                        - version
                        - recentUpvotes
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        handle:
                          type: string
                        displayName:
                          type: string
                        avatarUrl:
                          type: string
                          nullable: true
                        bio:
                          type: string
                        followerCount:
                          type: integer
                        followingCount:
                          type: integer
                        version:
                          type: integer
                        recentUpvotes:
                          type: integer
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/categories:
    get:
      summary: Every category from A to Z
      tags:
        - categories
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - slug
                        - name
                        - icon
                        - description
                        - aliases
                        - productCount
                        - todayCount
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        slug:
                          type: string
                        name:
                          type: string
                        icon:
                          type: string
                          description: A Material Design Icons name
                        description:
                          type: string
                        aliases:
                          type: array
                          items:
                            type: string
                        productCount:
                          type: integer
                        todayCount:
                          type: integer
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/categories/{id}:
    get:
      summary: A category with its top makers and related categories
      tags:
        - categories
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: Id or slug
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - slug
                  - name
                  - icon
                  - description
                  - aliases
                  - productCount
                  - todayCount
                  - topMakers
                  - related
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  slug:
                    type: string
                  name:
                    type: string
                  icon:
                    type: string
                    description: A Material Design Icons name
                  description:
                    type: string
                  aliases:
                    type: array
                    items:
                      type: string
                  productCount:
                    type: integer
                  todayCount:
                    type: integer
                  topMakers:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - handle
                        - displayName
                        - avatarUrl
                        - bio
                        - followerCount
                        - followingCount
                        - version
                        - upvoteCount
                        - launchCount
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        handle:
                          type: string
                        displayName:
                          type: string
                        avatarUrl:
                          type: string
                          nullable: true
                        bio:
                          type: string
                        followerCount:
                          type: integer
                        followingCount:
                          type: integer
                        version:
                          type: integer
                        upvoteCount:
                          type: integer
                        launchCount:
                          type: integer
                      additionalProperties: false
                  related:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - slug
                        - name
                        - icon
                        - description
                        - aliases
                        - productCount
                        - todayCount
                        - sharedCount
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        slug:
                          type: string
                        name:
                          type: string
                        icon:
                          type: string
                          description: A Material Design Icons name
                        description:
                          type: string
                        aliases:
                          type: array
                          items:
                            type: string
                        productCount:
                          type: integer
                        todayCount:
                          type: integer
                        sharedCount:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/categories/{id}/products:
    get:
      summary: A category's products, newest or most voted first
      tags:
        - categories
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            enum:
              - newest
              - votes
            default: newest
          in: query
          name: sort
          required: false
        - schema:
            type: string
            enum:
              - all
              - year
              - month
            default: all
          in: query
          name: period
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
          description: Id or slug
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search:
    get:
      summary: The best matching products, makers and categories
      tags:
        - search
      parameters:
        - schema:
            type: string
          in: query
          name: q
          required: true
          description: 2 to 100 characters
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - products
                  - makers
                  - categories
                  - corrected
                properties:
                  products:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  makers:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                  categories:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - slug
                        - name
                        - icon
                        - description
                        - aliases
                        - productCount
                        - todayCount
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        slug:
                          type: string
                        name:
                          type: string
                        icon:
                          type: string
                          description: A Material Design Icons name
                        description:
                          type: string
                        aliases:
                          type: array
                          items:
                            type: string
                        productCount:
                          type: integer
                        todayCount:
                          type: integer
                        matchedAlias:
                          type: string
                      additionalProperties: false
                  corrected:
                    type: boolean
                    description: A typo was forgiven
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search/products:
    get:
      summary: All matching products
      tags:
        - search
      parameters:
        - schema:
            type: string
          in: query
          name: q
          required: true
          description: 2 to 100 characters
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Product"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search/makers:
    get:
      summary: All matching makers
      tags:
        - search
      parameters:
        - schema:
            type: string
          in: query
          name: q
          required: true
          description: 2 to 100 characters
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Member"
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search/categories:
    get:
      summary: All matching categories
      tags:
        - search
      parameters:
        - schema:
            type: string
          in: query
          name: q
          required: true
          description: 2 to 100 characters
      security: *a4
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - slug
                        - name
                        - icon
                        - description
                        - aliases
                        - productCount
                        - todayCount
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        slug:
                          type: string
                        name:
                          type: string
                        icon:
                          type: string
                          description: A Material Design Icons name
                        description:
                          type: string
                        aliases:
                          type: array
                          items:
                            type: string
                        productCount:
                          type: integer
                        todayCount:
                          type: integer
                        matchedAlias:
                          type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/products/{id}/comments:
    get:
      summary: A product's comments, newest first, with their first replies
      tags:
        - products
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: &a5
        - {}
        - *a1
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - parentId
                        - state
                        - author
                        - body
                        - createdAt
                        - editedAt
                        - replies
                        - repliesCursor
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        parentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        state:
                          type: string
                          enum:
                            - visible
                            - deleted
                            - authorDeleted
                            - hidden
                        author:
                          type: object
                          required:
                            - id
                            - handle
                            - displayName
                            - avatarUrl
                            - bio
                            - followerCount
                            - followingCount
                            - version
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            handle:
                              type: string
                            displayName:
                              type: string
                            avatarUrl:
                              type: string
                              nullable: true
                            bio:
                              type: string
                            followerCount:
                              type: integer
                            followingCount:
                              type: integer
                            version:
                              type: integer
                          additionalProperties: false
                          nullable: true
                        body:
                          type: string
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        editedAt:
                          type: string
                          format: date-time
                          nullable: true
                        replies:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - parentId
                              - state
                              - author
                              - body
                              - createdAt
                              - editedAt
                              - replies
                            properties:
                              id:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                              parentId:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                                nullable: true
                              state:
                                type: string
                                enum:
                                  - visible
                                  - deleted
                                  - authorDeleted
                                  - hidden
                              author:
                                type: object
                                required:
                                  - id
                                  - handle
                                  - displayName
                                  - avatarUrl
                                  - bio
                                  - followerCount
                                  - followingCount
                                  - version
                                properties:
                                  id:
                                    type: string
                                    pattern: ^[^\u0000]{1,100}$
                                  handle:
                                    type: string
                                  displayName:
                                    type: string
                                  avatarUrl:
                                    type: string
                                    nullable: true
                                  bio:
                                    type: string
                                  followerCount:
                                    type: integer
                                  followingCount:
                                    type: integer
                                  version:
                                    type: integer
                                additionalProperties: false
                                nullable: true
                              body:
                                type: string
                                nullable: true
                              createdAt:
                                type: string
                                format: date-time
                              editedAt:
                                type: string
                                format: date-time
                                nullable: true
                              replies:
                                type: array
                                items: {}
                                maxItems: 0
                            additionalProperties: false
                        repliesCursor:
                          type: string
                          nullable: true
                          description: Where more replies follow, for /comments/{id}/replies
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Comment or reply; a repeated clientId is stored once
      tags:
        - products
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - body
              properties:
                body:
                  type: string
                parentId:
                  type: string
                  pattern: ^[^\u0000]{1,100}$
                  nullable: true
                replyToId:
                  type: string
                  pattern: ^[^\u0000]{1,100}$
                  nullable: true
                clientId:
                  type: string
                  pattern: ^[^\u0000]{1,100}$
                  nullable: true
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - parentId
                  - state
                  - author
                  - body
                  - createdAt
                  - editedAt
                  - replies
                  - repliesCursor
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  parentId:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                    nullable: true
                  state:
                    type: string
                    enum:
                      - visible
                      - deleted
                      - authorDeleted
                      - hidden
                  author:
                    type: object
                    required:
                      - id
                      - handle
                      - displayName
                      - avatarUrl
                      - bio
                      - followerCount
                      - followingCount
                      - version
                    properties:
                      id:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                      handle:
                        type: string
                      displayName:
                        type: string
                      avatarUrl:
                        type: string
                        nullable: true
                      bio:
                        type: string
                      followerCount:
                        type: integer
                      followingCount:
                        type: integer
                      version:
                        type: integer
                    additionalProperties: false
                    nullable: true
                  body:
                    type: string
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  editedAt:
                    type: string
                    format: date-time
                    nullable: true
                  replies:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - parentId
                        - state
                        - author
                        - body
                        - createdAt
                        - editedAt
                        - replies
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        parentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        state:
                          type: string
                          enum:
                            - visible
                            - deleted
                            - authorDeleted
                            - hidden
                        author:
                          type: object
                          required:
                            - id
                            - handle
                            - displayName
                            - avatarUrl
                            - bio
                            - followerCount
                            - followingCount
                            - version
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            handle:
                              type: string
                            displayName:
                              type: string
                            avatarUrl:
                              type: string
                              nullable: true
                            bio:
                              type: string
                            followerCount:
                              type: integer
                            followingCount:
                              type: integer
                            version:
                              type: integer
                          additionalProperties: false
                          nullable: true
                        body:
                          type: string
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        editedAt:
                          type: string
                          format: date-time
                          nullable: true
                        replies:
                          type: array
                          items: {}
                          maxItems: 0
                      additionalProperties: false
                  repliesCursor:
                    type: string
                    nullable: true
                    description: Where more replies follow, for /comments/{id}/replies
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/products/{id}/comments/unanswered:
    get:
      summary: The comments that no maker of the product has answered
      tags:
        - products
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a5
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - count
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - parentId
                        - state
                        - author
                        - body
                        - createdAt
                        - editedAt
                        - replies
                        - repliesCursor
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        parentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        state:
                          type: string
                          enum:
                            - visible
                            - deleted
                            - authorDeleted
                            - hidden
                        author:
                          type: object
                          required:
                            - id
                            - handle
                            - displayName
                            - avatarUrl
                            - bio
                            - followerCount
                            - followingCount
                            - version
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            handle:
                              type: string
                            displayName:
                              type: string
                            avatarUrl:
                              type: string
                              nullable: true
                            bio:
                              type: string
                            followerCount:
                              type: integer
                            followingCount:
                              type: integer
                            version:
                              type: integer
                          additionalProperties: false
                          nullable: true
                        body:
                          type: string
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        editedAt:
                          type: string
                          format: date-time
                          nullable: true
                        replies:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - parentId
                              - state
                              - author
                              - body
                              - createdAt
                              - editedAt
                              - replies
                            properties:
                              id:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                              parentId:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                                nullable: true
                              state:
                                type: string
                                enum:
                                  - visible
                                  - deleted
                                  - authorDeleted
                                  - hidden
                              author:
                                type: object
                                required:
                                  - id
                                  - handle
                                  - displayName
                                  - avatarUrl
                                  - bio
                                  - followerCount
                                  - followingCount
                                  - version
                                properties:
                                  id:
                                    type: string
                                    pattern: ^[^\u0000]{1,100}$
                                  handle:
                                    type: string
                                  displayName:
                                    type: string
                                  avatarUrl:
                                    type: string
                                    nullable: true
                                  bio:
                                    type: string
                                  followerCount:
                                    type: integer
                                  followingCount:
                                    type: integer
                                  version:
                                    type: integer
                                additionalProperties: false
                                nullable: true
                              body:
                                type: string
                                nullable: true
                              createdAt:
                                type: string
                                format: date-time
                              editedAt:
                                type: string
                                format: date-time
                                nullable: true
                              replies:
                                type: array
                                items: {}
                                maxItems: 0
                            additionalProperties: false
                        repliesCursor:
                          type: string
                          nullable: true
                          description: Where more replies follow, for /comments/{id}/replies
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  count:
                    type: integer
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/comments/{id}/replies:
    get:
      summary: A comment's replies, oldest first
      tags:
        - comments
      parameters:
        - schema:
            type: string
            maxLength: 400
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a5
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - parentId
                        - state
                        - author
                        - body
                        - createdAt
                        - editedAt
                        - replies
                        - repliesCursor
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        parentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        state:
                          type: string
                          enum:
                            - visible
                            - deleted
                            - authorDeleted
                            - hidden
                        author:
                          type: object
                          required:
                            - id
                            - handle
                            - displayName
                            - avatarUrl
                            - bio
                            - followerCount
                            - followingCount
                            - version
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            handle:
                              type: string
                            displayName:
                              type: string
                            avatarUrl:
                              type: string
                              nullable: true
                            bio:
                              type: string
                            followerCount:
                              type: integer
                            followingCount:
                              type: integer
                            version:
                              type: integer
                          additionalProperties: false
                          nullable: true
                        body:
                          type: string
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        editedAt:
                          type: string
                          format: date-time
                          nullable: true
                        replies:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - parentId
                              - state
                              - author
                              - body
                              - createdAt
                              - editedAt
                              - replies
                            properties:
                              id:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                              parentId:
                                type: string
                                pattern: ^[^\u0000]{1,100}$
                                nullable: true
                              state:
                                type: string
                                enum:
                                  - visible
                                  - deleted
                                  - authorDeleted
                                  - hidden
                              author:
                                type: object
                                required:
                                  - id
                                  - handle
                                  - displayName
                                  - avatarUrl
                                  - bio
                                  - followerCount
                                  - followingCount
                                  - version
                                properties:
                                  id:
                                    type: string
                                    pattern: ^[^\u0000]{1,100}$
                                  handle:
                                    type: string
                                  displayName:
                                    type: string
                                  avatarUrl:
                                    type: string
                                    nullable: true
                                  bio:
                                    type: string
                                  followerCount:
                                    type: integer
                                  followingCount:
                                    type: integer
                                  version:
                                    type: integer
                                additionalProperties: false
                                nullable: true
                              body:
                                type: string
                                nullable: true
                              createdAt:
                                type: string
                                format: date-time
                              editedAt:
                                type: string
                                format: date-time
                                nullable: true
                              replies:
                                type: array
                                items: {}
                                maxItems: 0
                            additionalProperties: false
                        repliesCursor:
                          type: string
                          nullable: true
                          description: Where more replies follow, for /comments/{id}/replies
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/comments/{id}/thread:
    get:
      summary: A comment or reply, and the thread that holds it
      tags:
        - comments
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a5
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - thread
                  - comment
                properties:
                  thread:
                    type: object
                    required:
                      - id
                      - parentId
                      - state
                      - author
                      - body
                      - createdAt
                      - editedAt
                      - replies
                      - repliesCursor
                    properties:
                      id:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                      parentId:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                        nullable: true
                      state:
                        type: string
                        enum:
                          - visible
                          - deleted
                          - authorDeleted
                          - hidden
                      author:
                        type: object
                        required:
                          - id
                          - handle
                          - displayName
                          - avatarUrl
                          - bio
                          - followerCount
                          - followingCount
                          - version
                        properties:
                          id:
                            type: string
                            pattern: ^[^\u0000]{1,100}$
                          handle:
                            type: string
                          displayName:
                            type: string
                          avatarUrl:
                            type: string
                            nullable: true
                          bio:
                            type: string
                          followerCount:
                            type: integer
                          followingCount:
                            type: integer
                          version:
                            type: integer
                        additionalProperties: false
                        nullable: true
                      body:
                        type: string
                        nullable: true
                      createdAt:
                        type: string
                        format: date-time
                      editedAt:
                        type: string
                        format: date-time
                        nullable: true
                      replies:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - parentId
                            - state
                            - author
                            - body
                            - createdAt
                            - editedAt
                            - replies
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            parentId:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                              nullable: true
                            state:
                              type: string
                              enum:
                                - visible
                                - deleted
                                - authorDeleted
                                - hidden
                            author:
                              type: object
                              required:
                                - id
                                - handle
                                - displayName
                                - avatarUrl
                                - bio
                                - followerCount
                                - followingCount
                                - version
                              properties:
                                id:
                                  type: string
                                  pattern: ^[^\u0000]{1,100}$
                                handle:
                                  type: string
                                displayName:
                                  type: string
                                avatarUrl:
                                  type: string
                                  nullable: true
                                bio:
                                  type: string
                                followerCount:
                                  type: integer
                                followingCount:
                                  type: integer
                                version:
                                  type: integer
                              additionalProperties: false
                              nullable: true
                            body:
                              type: string
                              nullable: true
                            createdAt:
                              type: string
                              format: date-time
                            editedAt:
                              type: string
                              format: date-time
                              nullable: true
                            replies:
                              type: array
                              items: {}
                              maxItems: 0
                          additionalProperties: false
                      repliesCursor:
                        type: string
                        nullable: true
                        description: Where more replies follow, for /comments/{id}/replies
                    additionalProperties: false
                  comment:
                    type: object
                    required:
                      - id
                      - parentId
                      - state
                      - author
                      - body
                      - createdAt
                      - editedAt
                      - replies
                      - repliesCursor
                    properties:
                      id:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                      parentId:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                        nullable: true
                      state:
                        type: string
                        enum:
                          - visible
                          - deleted
                          - authorDeleted
                          - hidden
                      author:
                        type: object
                        required:
                          - id
                          - handle
                          - displayName
                          - avatarUrl
                          - bio
                          - followerCount
                          - followingCount
                          - version
                        properties:
                          id:
                            type: string
                            pattern: ^[^\u0000]{1,100}$
                          handle:
                            type: string
                          displayName:
                            type: string
                          avatarUrl:
                            type: string
                            nullable: true
                          bio:
                            type: string
                          followerCount:
                            type: integer
                          followingCount:
                            type: integer
                          version:
                            type: integer
                        additionalProperties: false
                        nullable: true
                      body:
                        type: string
                        nullable: true
                      createdAt:
                        type: string
                        format: date-time
                      editedAt:
                        type: string
                        format: date-time
                        nullable: true
                      replies:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - parentId
                            - state
                            - author
                            - body
                            - createdAt
                            - editedAt
                            - replies
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            parentId:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                              nullable: true
                            state:
                              type: string
                              enum:
                                - visible
                                - deleted
                                - authorDeleted
                                - hidden
                            author:
                              type: object
                              required:
                                - id
                                - handle
                                - displayName
                                - avatarUrl
                                - bio
                                - followerCount
                                - followingCount
                                - version
                              properties:
                                id:
                                  type: string
                                  pattern: ^[^\u0000]{1,100}$
                                handle:
                                  type: string
                                displayName:
                                  type: string
                                avatarUrl:
                                  type: string
                                  nullable: true
                                bio:
                                  type: string
                                followerCount:
                                  type: integer
                                followingCount:
                                  type: integer
                                version:
                                  type: integer
                              additionalProperties: false
                              nullable: true
                            body:
                              type: string
                              nullable: true
                            createdAt:
                              type: string
                              format: date-time
                            editedAt:
                              type: string
                              format: date-time
                              nullable: true
                            replies:
                              type: array
                              items: {}
                              maxItems: 0
                          additionalProperties: false
                      repliesCursor:
                        type: string
                        nullable: true
                        description: Where more replies follow, for /comments/{id}/replies
                    additionalProperties: false
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/comments/{id}:
    patch:
      summary: Edit one's own comment in its first 15 minutes
      tags:
        - comments
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - body
              properties:
                body:
                  type: string
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - parentId
                  - state
                  - author
                  - body
                  - createdAt
                  - editedAt
                  - replies
                  - repliesCursor
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  parentId:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                    nullable: true
                  state:
                    type: string
                    enum:
                      - visible
                      - deleted
                      - authorDeleted
                      - hidden
                  author:
                    type: object
                    required:
                      - id
                      - handle
                      - displayName
                      - avatarUrl
                      - bio
                      - followerCount
                      - followingCount
                      - version
                    properties:
                      id:
                        type: string
                        pattern: ^[^\u0000]{1,100}$
                      handle:
                        type: string
                      displayName:
                        type: string
                      avatarUrl:
                        type: string
                        nullable: true
                      bio:
                        type: string
                      followerCount:
                        type: integer
                      followingCount:
                        type: integer
                      version:
                        type: integer
                    additionalProperties: false
                    nullable: true
                  body:
                    type: string
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  editedAt:
                    type: string
                    format: date-time
                    nullable: true
                  replies:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - parentId
                        - state
                        - author
                        - body
                        - createdAt
                        - editedAt
                        - replies
                      properties:
                        id:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                        parentId:
                          type: string
                          pattern: ^[^\u0000]{1,100}$
                          nullable: true
                        state:
                          type: string
                          enum:
                            - visible
                            - deleted
                            - authorDeleted
                            - hidden
                        author:
                          type: object
                          required:
                            - id
                            - handle
                            - displayName
                            - avatarUrl
                            - bio
                            - followerCount
                            - followingCount
                            - version
                          properties:
                            id:
                              type: string
                              pattern: ^[^\u0000]{1,100}$
                            handle:
                              type: string
                            displayName:
                              type: string
                            avatarUrl:
                              type: string
                              nullable: true
                            bio:
                              type: string
                            followerCount:
                              type: integer
                            followingCount:
                              type: integer
                            version:
                              type: integer
                          additionalProperties: false
                          nullable: true
                        body:
                          type: string
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        editedAt:
                          type: string
                          format: date-time
                          nullable: true
                        replies:
                          type: array
                          items: {}
                          maxItems: 0
                      additionalProperties: false
                  repliesCursor:
                    type: string
                    nullable: true
                    description: Where more replies follow, for /comments/{id}/replies
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Delete one's own comment
      tags:
        - comments
      parameters:
        - schema:
            type: string
            pattern: ^[^\u0000]{1,100}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        "204":
          description: Done
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/reports:
    post:
      summary: Report a product, comment or member; 409 while one is open
      tags:
        - reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - targetType
                - targetId
                - reason
              properties:
                targetType:
                  type: string
                  enum:
                    - product
                    - comment
                    - user
                targetId:
                  type: string
                  pattern: ^[^\u0000]{1,100}$
                reason:
                  type: string
                  enum:
                    - spam
                    - abuse
                    - offtopic
                    - other
                note:
                  type: string
                  nullable: true
              additionalProperties: false
      security: *a3
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - status
                properties:
                  id:
                    type: string
                    pattern: ^[^\u0000]{1,100}$
                  status:
                    type: string
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
