openapi: 3.0.3
info:
  title: Weekvoice API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/exports:
    post:
      operationId: createExportLink
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/exports/{token}:
    get:
      operationId: downloadExport
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - account
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /analytics-authorizations:
    post:
      operationId: startAnalyticsAuthorization
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizationUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /analytics-authorizations/properties:
    post:
      operationId: listAnalyticsProperties
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthorizationResultRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalyticsPropertyList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /analytics-connections:
    get:
      operationId: listAnalyticsConnections
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - analytics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalyticsConnectionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /approvals:
    post:
      operationId: approvePosts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevisionReferenceListRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewBatch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/code:
    post:
      operationId: requestCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /billing:
    get:
      operationId: getBillingStatus
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /billing/webhook:
    post:
      operationId: receiveBillingWebhook
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanChangeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /blocked-days:
    post:
      operationId: blockDay
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBlockedDayRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovedPostCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /blocked-days/{blockedDayId}:
    delete:
      operationId: unblockDay
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: blockedDayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brand-options:
    get:
      operationId: getBrandOptions
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - options
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandOptions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands:
    get:
      operationId: listBrands
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createBrand
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - brands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBrandRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brand'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}:
    patch:
      operationId: updateBrand
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - brands
      - channels
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBrandSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brand'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/analytics-connection:
    put:
      operationId: connectAnalytics
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalyticsChoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: disconnectAnalytics
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - analytics
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/voice:
    get:
      operationId: getVoiceProfile
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateVoiceProfile
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVoiceSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/voice/edits:
    delete:
      operationId: resetLearnedEdits
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/voice/linkedin-export:
    post:
      operationId: importPostExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PostExportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/voice/samples:
    get:
      operationId: listVoiceSamples
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceSampleList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: importPastedPosts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PastedPostsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteAllVoiceSamples
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /brands/{brandId}/voice/samples/{sampleId}:
    delete:
      operationId: deleteVoiceSample
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: brandId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sampleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar:
    get:
      operationId: getCalendar
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each brand's time zone.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each brand's time zone.
        required: true
      tags:
      - calendar
      - posts
      - brands
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarPeriod'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channel-authorizations:
    post:
      operationId: startChannelAuthorization
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChannelAuthorizationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizationUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channel-authorizations/accounts:
    post:
      operationId: listAuthorizedAccounts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthorizationResultRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizedAccountList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channel-connections:
    get:
      operationId: listChannelConnections
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - channels
      - brands
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelConnectionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: connectAccounts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountChoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channels:
    get:
      operationId: listChannels
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - channels
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createChannel
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChannelRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channels/{channelId}:
    delete:
      operationId: removeChannel
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channels/{channelId}/connection:
    delete:
      operationId: disconnectChannel
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channels/{channelId}/history-import:
    post:
      operationId: importChannelHistory
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /channels/{channelId}/tiktok-creator:
    get:
      operationId: getTikTokCreator
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TikTokCreator'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cities:
    get:
      operationId: searchCities
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: text
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /competitors:
    get:
      operationId: listCompetitors
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - competitors
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompetitorList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: addCompetitor
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - competitors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCompetitorRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Competitor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /competitors/{competitorId}:
    delete:
      operationId: removeCompetitor
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: competitorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - competitors
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /design-connection:
    get:
      operationId: getDesignConnection
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - designConnection
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DesignConnection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: connectDesignTool
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - designConnection
      - designs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthorizationResultRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: disconnectDesignTool
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - designConnection
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /design-connection/authorization:
    post:
      operationId: startDesignAuthorization
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizationUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /design-exports:
    post:
      operationId: startDesignExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DesignPageRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DesignExport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /design-exports/{exportId}/import:
    post:
      operationId: importDesignExport
      description: Repeat the request until `media` is set.
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
        required: true
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DesignImport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /designs:
    get:
      operationId: listDesigns
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 4000
      - in: query
        name: query
        schema:
          type: string
          maxLength: 255
      tags:
      - designs
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DesignList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices:
    post:
      operationId: registerDevice
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /free-slots:
    get:
      operationId: listFreeSlots
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: count
        schema:
          type: integer
          maximum: 30
          minimum: 1
          default: 6
      tags:
      - posts
      - brands
      - calendar
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreeSlotList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /generation-jobs/{jobId}:
    get:
      operationId: getGenerationJob
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GenerationJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /holiday-countries/{country}/regions:
    get:
      operationId: listHolidayRegions
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      parameters:
      - in: path
        name: country
        schema:
          type: string
        required: true
      tags:
      - options
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas:
    get:
      operationId: listIdeas
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
        description: The assigned or suggested brand.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000
          minimum: 0
          default: 0
      tags:
      - ideas
      - posts
      - channels
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdeaPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewIdeaRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Idea'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}:
    get:
      operationId: getIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Idea'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}/accept:
    post:
      operationId: acceptIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeaDestinationRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdeaDraftList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}/assignment:
    put:
      operationId: assignIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeaAssignmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}/dismissal:
    put:
      operationId: dismissIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: restoreIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}/split:
    post:
      operationId: splitIdea
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeaDestinationRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdeaDraftList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ideas/{ideaId}/text:
    put:
      operationId: editIdeaText
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: ideaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeaTextRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox:
    get:
      operationId: listInboxComments
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: beforeId
        schema:
          type: string
          format: uuid
        description: '`id` of the same comment.'
      - in: query
        name: beforeTime
        schema:
          type: string
          format: date-time
        description: '`receivedAt` of the previous page''s last comment.'
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      - in: query
        name: channelId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - new
          - replied
          - dismissed
          type: string
          x-spec-enum-id: c1c602d1704e85f5
          default: new
          minLength: 1
      tags:
      - inbox
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox/{commentId}/dismissal:
    put:
      operationId: dismissInboxComment
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: restoreInboxComment
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox/{commentId}/draft:
    put:
      operationId: saveReplyDraft
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyDraftRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox/{commentId}/reply:
    post:
      operationId: sendReply
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox/{commentId}/suggestion:
    post:
      operationId: suggestReply
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - bearerAuth: []
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inbox/summary:
    get:
      operationId: getInboxSummary
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      tags:
      - inbox
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invitations:
    get:
      operationId: listInvitations
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - invitations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: inviteMember
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInvitationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invitations/{invitationId}:
    delete:
      operationId: cancelInvitation
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations:
    get:
      operationId: getLocationSettings
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: addStay
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStayRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovedPostCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/{locationId}:
    delete:
      operationId: deleteLocation
      description: Removes a manual stay, or undoes "I'm not here".
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/device:
    put:
      operationId: reportDeviceReading
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceReadingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDeviceReading
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/home:
    put:
      operationId: setHomeCity
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HomeCityRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovedPostCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/rejections:
    post:
      operationId: rejectPlace
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /masking/preview:
    post:
      operationId: previewMasking
      description: Returns the text as the AI would receive it. Nothing is stored
        or sent.
      tags:
      - masking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MaskingPreviewInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaskingPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getMe
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateMe
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/invitations:
    get:
      operationId: listReceivedInvitations
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - invitations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInvitationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/invitations/{invitationId}:
    delete:
      operationId: declineInvitation
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/invitations/{invitationId}/accept:
    post:
      operationId: acceptInvitation
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media:
    post:
      operationId: uploadMedia
      description: Applies one rate limit to every request that stores a file.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media-limits:
    get:
      operationId: getMediaLimits
      description: Lets the app refuse a video before it spends minutes on the upload.
      tags:
      - options
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaLimits'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media/{mediaId}/alt-text:
    post:
      operationId: describeImage
      description: Returns a copy with the alt text. The image itself never changes.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AltTextRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media/{mediaId}/framing:
    get:
      operationId: getFramingOptions
      description: Returns the uncropped image and the ratios that it can be given.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - options
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FramingOptions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: frameImage
      description: Returns a cropped or padded copy. The image itself never changes.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FramingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media/text-cards:
    post:
      operationId: createTextCard
      description: Draws the opening line of `text` on the brand's color.
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TextCardRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members:
    get:
      operationId: listMembers
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - members
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members/{userId}:
    put:
      operationId: changeMemberRole
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      - invitations
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: removeMember
      description: With the caller's own `userId`, leaves the workspace.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      - invitations
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /network-limits:
    get:
      operationId: listNetworkLimits
      description: Requires a signed-in user. Neither a workspace nor its plan is
        involved.
      tags:
      - options
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NetworkLimitsList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: listNotifications
      description: Returns the newest notifications of the user's current workspaces,
        newest first.
      parameters:
      - in: query
        name: createdAfter
        schema:
          type: string
          format: date-time
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notion-export:
    get:
      operationId: getNotionExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - notionExport
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotionExportState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: connectNotionExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - notionExport
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotionPageChoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: disconnectNotionExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - notionExport
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notion-export/authorization:
    post:
      operationId: startNotionExportAuthorization
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizationUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notion-export/pages:
    post:
      operationId: listNotionPages
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - authorizations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthorizationResultRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotionPageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notion-export/runs:
    post:
      operationId: runNotionExport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - notionExport
      security:
      - bearerAuth: []
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts:
    get:
      operationId: listPosts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive, in each brand's time zone.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Inclusive, in each brand's time zone.
        required: true
      tags:
      - posts
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPostRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}:
    get:
      operationId: getPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      - brands
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deletePost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/approve:
    post:
      operationId: approvePost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewedRevisionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/city-flags:
    delete:
      operationId: dismissCityFlags
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/comments:
    post:
      operationId: addReviewComment
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReviewCommentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/dismiss-material:
    post:
      operationId: dismissPostMaterial
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      - posts
      - ideas
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GenerationJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/duplicate:
    post:
      operationId: duplicatePost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DuplicateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/history:
    get:
      operationId: getPostHistory
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/History'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/mark-published:
    post:
      operationId: markPostPublished
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ManualPublicationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/opening-line:
    put:
      operationId: chooseOpeningLine
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpeningLineChoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/post-anyway:
    post:
      operationId: revertPostMove
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/prompt-records:
    get:
      operationId: listPromptRecords
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PromptRecordList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/publication:
    get:
      operationId: getPublication
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      - channels
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Publication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/replace-placeholder:
    post:
      operationId: replacePlaceholder
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceholderReplacementRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/request-changes:
    post:
      operationId: requestChanges
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeRequestRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/retry:
    post:
      operationId: retryPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostRetryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/revisions:
    post:
      operationId: savePostRevision
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostChangesRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/rewrite:
    post:
      operationId: rewritePost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RewriteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/slot:
    put:
      operationId: movePostToSlot
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostSlotRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/submit:
    post:
      operationId: submitPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewedRevisionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/text-card:
    post:
      operationId: attachTextCard
      description: Adds a text card as a new revision. A post that already has media
        stays as it is.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostTextCardRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/time:
    put:
      operationId: setPostTime
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostTimeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/undo:
    post:
      operationId: undoPostRevision
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BaseRevisionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{postId}/withdraw:
    post:
      operationId: withdrawPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewedRevisionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /quick-posts:
    post:
      operationId: sendQuickPost
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuickPostRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentPostList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /quick-posts/check:
    post:
      operationId: checkQuickPost
      description: Returns each channel's blockers and the warnings for `scheduledAt`.
        Stores nothing.
      tags:
      - quickPostChecks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuickPostContentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuickPostCheck'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /report-files/{reportId}:
    get:
      operationId: downloadReport
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports:
    get:
      operationId: listReports
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/{month}:
    get:
      operationId: listMonthReports
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: month
        schema:
          type: string
          pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: buildReports
      description: Builds the month's reports, or builds them again with the latest
        figures and branding.
      parameters:
      - in: path
        name: month
        schema:
          type: string
          pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /review-links:
    get:
      operationId: listReviewLinks
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - reviewLinks
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewLinkList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createReviewLink
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - reviewLinks
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevisionReferenceListRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedReviewLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /review-links/{linkId}:
    delete:
      operationId: revokeReviewLink
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviewLinks
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /review-queue:
    get:
      operationId: getReviewQueue
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      - in: query
        name: weekStart
        schema:
          type: string
          format: date
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewQueue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reviews/{token}:
    get:
      operationId: getClientReview
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - clientReview
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reviews/{token}/approve:
    post:
      operationId: approveAsClient
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - clientReview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientApprovalRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reviews/{token}/approve-all:
    post:
      operationId: approveAllAsClient
      description: Skips each post that cannot be approved; the states in the reply
        show which.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - clientReview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientBatchApprovalRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reviews/{token}/comment:
    post:
      operationId: commentAsClient
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - clientReview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClientCommentRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reviews/{token}/request-changes:
    post:
      operationId: requestChangesAsClient
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - clientReview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientChangeRequestRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sensitive-terms:
    get:
      operationId: listSensitiveTerms
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - masking
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SensitiveTermList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: addSensitiveTerm
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - masking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSensitiveTermRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SensitiveTerm'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sensitive-terms/{termId}:
    delete:
      operationId: removeSensitiveTerm
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: termId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - masking
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /source-authorizations:
    post:
      operationId: startSourceAuthorization
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - sourceAuthorizations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SourceAuthorizationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorizationUrl'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /source-providers:
    get:
      operationId: listSourceProviders
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - sourceProviders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SourceProviderList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources:
    get:
      operationId: listSources
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - sources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SourceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: connectSource
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - sources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSourceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Source'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources/{sourceId}:
    delete:
      operationId: disconnectSource
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: sourceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sources
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources/{sourceId}/brands:
    put:
      operationId: assignSourceBrands
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: sourceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SourceBrandsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources/{sourceId}/credential:
    put:
      operationId: reconnectSource
      description: Available only to the member who connected the source.
      parameters:
      - in: path
        name: sourceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SourceCredentialRequest'
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources/{sourceId}/details:
    get:
      operationId: getSourceDetails
      description: Available only to the member who connected the source.
      parameters:
      - in: path
        name: sourceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SourceDetails'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sources/{sourceId}/sync:
    post:
      operationId: syncSource
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: path
        name: sourceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sources
      security:
      - bearerAuth: []
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stats:
    get:
      operationId: getStats
      description: Covers the posts of the last `dayCount` days, compared with as
        many days before.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      - in: query
        name: channelId
        schema:
          type: string
          format: uuid
      - in: query
        name: dayCount
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 30
      tags:
      - stats
      - channels
      - analytics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stats'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stats/posts:
    get:
      operationId: listPostResults
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
      - in: query
        name: channelId
        schema:
          type: string
          format: uuid
      - in: query
        name: dayCount
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: ordering
        schema:
          enum:
          - newest
          - reach
          - reactions
          - comments
          - web_visits
          type: string
          x-spec-enum-id: 9e82ea952ff24514
          default: newest
          minLength: 1
      tags:
      - stats
      - channels
      - analytics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostResultPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /submissions:
    post:
      operationId: submitPosts
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevisionReferenceListRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewBatch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /travel-notices:
    get:
      operationId: getTravelNotices
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - calendar
      - posts
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TravelNotices'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /upcoming-posts:
    get:
      operationId: listUpcomingPosts
      description: Returns the next fully approved posts, earliest first, for the
        home-screen widget.
      tags:
      - posts
      - brands
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpcomingPostList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /weeks/generate:
    post:
      operationId: generateWeek
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - weeks
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekSelectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GenerationJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /weeks/opening:
    get:
      operationId: getOpeningWeek
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
        description: Without it, every brand.
      tags:
      - brands
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpeningWeek'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /weeks/overview:
    get:
      operationId: getWeekOverview
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      parameters:
      - in: query
        name: brandId
        schema:
          type: string
          format: uuid
        description: Without it, every brand.
      - in: query
        name: weekStart
        schema:
          type: string
          format: date
        description: Any date stands for the week that contains it.
        required: true
      tags:
      - weeks
      - posts
      - brands
      - channels
      - calendar
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekOverview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspace:
    get:
      operationId: getWorkspace
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - workspace
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateWorkspace
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - workspace
      - me
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkspaceSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspace/logo:
    post:
      operationId: uploadLogo
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - workspace
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: removeLogo
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - workspace
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspace/owner:
    put:
      operationId: transferOwnership
      description: Resolves `membership` from `X-Workspace-Id`, and refuses writes
        on an expired plan.
      tags:
      - members
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnershipTransferRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AccountChoiceRequest:
      type: object
      properties:
        resultId:
          type: string
          minLength: 1
          maxLength: 100
        externalIds:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 255
          maxItems: 25
          minItems: 1
      required:
      - externalIds
      - resultId
    AltTextRequest:
      type: object
      properties:
        altText:
          type: string
          maxLength: 1000
      required:
      - altText
    AnalyticsChoiceRequest:
      type: object
      properties:
        resultId:
          type: string
          minLength: 1
          maxLength: 100
        propertyId:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - propertyId
      - resultId
    AnalyticsConnection:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        propertyName:
          type: string
        status:
          enum:
          - connected
          - expired
          - error
          type: string
          x-spec-enum-id: c6ccc7daefc680d2
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
      required:
      - brandId
      - lastSyncAt
      - propertyName
      - status
    AnalyticsConnectionList:
      type: object
      properties:
        isAvailable:
          type: boolean
          description: False without a Google OAuth client.
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsConnection'
      required:
      - isAvailable
      - results
    AnalyticsProperty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        accountName:
          type: string
      required:
      - accountName
      - id
      - name
    AnalyticsPropertyList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsProperty'
      required:
      - results
    AuthorizationResultRequest:
      type: object
      properties:
        resultId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - resultId
    AuthorizationUrl:
      type: object
      properties:
        authorizationUrl:
          type: string
          format: uri
      required:
      - authorizationUrl
    AuthorizedAccount:
      type: object
      properties:
        externalId:
          type: string
        name:
          type: string
        isConnected:
          type: boolean
          description: Whether the brand already publishes to it.
      required:
      - externalId
      - isConnected
      - name
    AuthorizedAccountList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuthorizedAccount'
      required:
      - results
    BaseRevisionRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 1
          description: The revision that was edited.
      required:
      - baseRevision
    BestPost:
      type: object
      properties:
        text:
          type: string
        engagementRate:
          type: number
          format: double
          description: Reactions divided by reach.
      required:
      - engagementRate
      - text
    BillingStatus:
      type: object
      properties:
        plan:
          enum:
          - trial
          - active
          - expired
          type: string
          x-spec-enum-id: 306aa0340db3e624
        trialEndsAt:
          type: string
          format: date-time
        paidUntil:
          type: string
          format: date-time
          nullable: true
        checkoutUrl:
          type: string
          format: uri
          nullable: true
          description: Null when the operator has configured no checkout.
      required:
      - checkoutUrl
      - paidUntil
      - plan
      - trialEndsAt
    BlockedDay:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        reason:
          type: string
        brandId:
          type: string
          format: uuid
          nullable: true
          description: Null applies to every brand.
      required:
      - brandId
      - date
      - id
      - reason
    Blocker:
      type: object
      properties:
        code:
          enum:
          - empty_text
          - text_too_long
          - placeholder_left
          - forbidden_characters
          - too_many_hashtags
          - too_many_mentions
          - needs_image
          - needs_video
          - too_many_images
          - too_many_videos
          - mixed_media
          - image_ratio
          - video_too_large
          - video_too_short
          - video_too_long
          - youtube_title_required
          - youtube_title_invalid
          - youtube_visibility_required
          - youtube_audience_required
          - youtube_tags_too_long
          - tiktok_privacy_required
          - tiktok_disclosure_required
          - tiktok_branded_private
          type: string
          x-spec-enum-id: a0d4513f991d6efb
        details:
          $ref: '#/components/schemas/BlockerDetails'
      required:
      - code
      - details
    BlockerDetails:
      type: object
      properties:
        count:
          type: integer
        limit:
          type: integer
        position:
          type: integer
        placeholder:
          type: string
        characters:
          type: string
    Brand:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        language:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
        timezone:
          type: string
          maxLength: 64
        postingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
        defaultTimes:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          maxItems: 7
          minItems: 1
        topics:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 30
        audience:
          type: string
          maxLength: 500
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        formOfAddress:
          enum:
          - informal
          - formal
          type: string
          x-spec-enum-id: 0c6d78e6533ab172
        websiteUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 200
          - type: string
            maxLength: 0
        holidayCountry:
          type: string
          maxLength: 2
        holidayRegion:
          type: string
          maxLength: 40
        isPaused:
          type: boolean
        isArchived:
          type: boolean
        generatesAutomatically:
          type: boolean
        generationDay:
          type: integer
          maximum: 6
          minimum: 0
        requiresClientApproval:
          type: boolean
        followedUserId:
          type: string
          format: uuid
          nullable: true
        postsOnTravelDays:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - audience
      - color
      - defaultTimes
      - followedUserId
      - formOfAddress
      - generatesAutomatically
      - generationDay
      - holidayCountry
      - holidayRegion
      - id
      - isArchived
      - isPaused
      - language
      - name
      - postingDays
      - postsOnTravelDays
      - requiresClientApproval
      - timezone
      - topics
      - websiteUrl
    BrandList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Brand'
      required:
      - results
    BrandOptions:
      type: object
      properties:
        timeZones:
          type: array
          items:
            $ref: '#/components/schemas/TimeZone'
        holidayCountries:
          type: array
          items:
            $ref: '#/components/schemas/Region'
      required:
      - holidayCountries
      - timeZones
    BrandTimeWarning:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        kind:
          enum:
          - holiday
          - travel
          - blocked
          - non_posting_day
          type: string
          x-spec-enum-id: efedd7d2bf9c9244
        name:
          type: string
          description: Of the holiday or the city.
      required:
      - brandId
      - kind
      - name
    CalendarPeriod:
      type: object
      properties:
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        blockedDays:
          type: array
          items:
            $ref: '#/components/schemas/BlockedDay'
        travelDays:
          type: array
          items:
            $ref: '#/components/schemas/TravelDay'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Location'
        posts:
          type: array
          items:
            $ref: '#/components/schemas/PostSummary'
      required:
      - blockedDays
      - holidays
      - posts
      - rejections
      - travelDays
    ChangeRequestRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
          description: The revision that was on screen.
        comment:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - comment
      - revision
    Channel:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        id:
          type: string
          format: uuid
        status:
          enum:
          - disconnected
          - connected
          - expired
          - error
          type: string
          x-spec-enum-id: becf71ffaf46b1b3
        accountName:
          type: string
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accountName
      - brandId
      - id
      - lastSyncAt
      - network
      - status
    ChannelAuthorizationRequest:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        channelId:
          type: string
          format: uuid
          description: The channel to connect or reconnect. Omit it to add channels.
      required:
      - brandId
      - network
    ChannelCheck:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        maxTextLength:
          type: integer
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
      required:
      - blockers
      - channelId
      - maxTextLength
    ChannelConnection:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        id:
          type: string
          format: uuid
        brandName:
          type: string
        status:
          enum:
          - disconnected
          - connected
          - expired
          - error
          type: string
          x-spec-enum-id: becf71ffaf46b1b3
        accountName:
          type: string
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Set when the access ends within 7 days.
        waitingPostCount:
          type: integer
        hasHistory:
          type: boolean
          description: Whether the network lists past posts.
      required:
      - accountName
      - brandId
      - brandName
      - expiresAt
      - hasHistory
      - id
      - lastSyncAt
      - network
      - status
      - waitingPostCount
    ChannelConnectionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChannelConnection'
        connectableNetworks:
          type: array
          items:
            enum:
            - linkedin_profile
            - linkedin_page
            - fb_page
            - instagram
            - tiktok
            - youtube
            - scheduler
            type: string
            x-spec-enum-id: ba04508e90259862
      required:
      - connectableNetworks
      - results
    ChannelGap:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        reason:
          enum:
          - not_provided
          - not_connected
          - not_linked
          - withheld
          - pending
          - no_analytics
          - no_tracked_link
          type: string
          x-spec-enum-id: ae4b4b252dfcb6b0
      required:
      - channelId
      - network
      - reason
    ChannelList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
      required:
      - results
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        area:
          type: string
          description: The country, after the state in the US.
      required:
      - area
      - id
      - name
    CityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
      required:
      - results
    ClientApprovalRequest:
      type: object
      properties:
        author:
          type: string
          default: ''
          maxLength: 100
        postId:
          type: string
          format: uuid
        text:
          type: string
          default: ''
          maxLength: 2000
        revision:
          type: integer
          minimum: 1
          description: The revision that was on screen.
      required:
      - postId
      - revision
    ClientBatchApprovalRequest:
      type: object
      properties:
        author:
          type: string
          default: ''
          maxLength: 100
        posts:
          type: array
          items:
            $ref: '#/components/schemas/RevisionReferenceRequest'
          maxItems: 300
          minItems: 1
      required:
      - posts
    ClientChangeRequestRequest:
      type: object
      properties:
        author:
          type: string
          default: ''
          maxLength: 100
        postId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        revision:
          type: integer
          minimum: 1
          description: The revision that was on screen.
      required:
      - postId
      - revision
      - text
    ClientComment:
      type: object
      properties:
        author:
          type: string
        isByClient:
          type: boolean
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - createdAt
      - isByClient
      - text
    ClientPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        title:
          type: string
        text:
          type: string
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        scheduledAt:
          type: string
          format: date-time
        state:
          enum:
          - waiting
          - approved
          - changes_requested
          - revising
          - published
          type: string
          x-spec-enum-id: 93bb95b501f0ad40
        isOutdated:
          type: boolean
        isChangedSinceDecision:
          type: boolean
        isScheduled:
          type: boolean
        canApprove:
          type: boolean
        canRequestChanges:
          type: boolean
        comments:
          type: array
          items:
            $ref: '#/components/schemas/ClientComment'
      required:
      - canApprove
      - canRequestChanges
      - comments
      - id
      - isChangedSinceDecision
      - isOutdated
      - isScheduled
      - media
      - network
      - revision
      - scheduledAt
      - state
      - text
      - title
    ClientReview:
      type: object
      properties:
        workspaceName:
          type: string
        whiteLabelColor:
          type: string
        whiteLabelLogoUrl:
          type: string
          nullable: true
          readOnly: true
        brandName:
          type: string
        language:
          type: string
        timezone:
          type: string
        expiresAt:
          type: string
          format: date-time
        posts:
          type: array
          items:
            $ref: '#/components/schemas/ClientPost'
      required:
      - brandName
      - expiresAt
      - language
      - posts
      - timezone
      - whiteLabelColor
      - whiteLabelLogoUrl
      - workspaceName
    Competitor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brandId:
          type: string
          format: uuid
        handle:
          type: string
        isOwn:
          type: boolean
        followers:
          type: integer
          nullable: true
        avgEngagement:
          type: number
          format: double
          nullable: true
        sampleCount:
          type: integer
      required:
      - avgEngagement
      - brandId
      - followers
      - handle
      - id
      - isOwn
      - sampleCount
    CompetitorList:
      type: object
      properties:
        maxCount:
          type: integer
          description: Per brand, without its own account.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Competitor'
      required:
      - maxCount
      - results
    CreatedReviewLink:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewResult'
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/Refusal'
        link:
          allOf:
          - $ref: '#/components/schemas/ReviewLinkAddress'
          nullable: true
          description: Null if every post is refused.
      required:
      - link
      - refusals
      - results
    Design:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        thumbnailUrl:
          type: string
          format: uri
          nullable: true
          description: Expires after 15 minutes.
        pageCount:
          type: integer
      required:
      - id
      - pageCount
      - thumbnailUrl
      - title
    DesignConnection:
      type: object
      properties:
        status:
          enum:
          - unavailable
          - disconnected
          - connected
          - expired
          type: string
          x-spec-enum-id: 5c4805a579547653
      required:
      - status
    DesignExport:
      type: object
      properties:
        id:
          type: string
      required:
      - id
    DesignImport:
      type: object
      properties:
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
          description: Null while the export is in progress.
      required:
      - media
    DesignList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Design'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    DesignPageRequest:
      type: object
      properties:
        designId:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
        pageNumber:
          type: integer
          maximum: 500
          minimum: 1
      required:
      - designId
      - pageNumber
    DeviceReadingRequest:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        timezone:
          type: string
          minLength: 1
          description: The IANA zone that defines today.
          maxLength: 64
      required:
      - latitude
      - longitude
      - timezone
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        deviceName:
          type: string
          maxLength: 100
      required:
      - deviceName
      - token
    DuplicateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the copy.
        channelId:
          type: string
          format: uuid
      required:
      - channelId
    ExportLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    FailureCount:
      type: object
      properties:
        reason:
          type: string
          description: An error code.
        count:
          type: integer
      required:
      - count
      - reason
    FlaggedPost:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        cityName:
          type: string
      required:
      - cityName
      - postId
    FramingOptions:
      type: object
      properties:
        originalUrl:
          type: string
          format: uri
        originalWidth:
          type: integer
        originalHeight:
          type: integer
        presets:
          type: array
          items:
            $ref: '#/components/schemas/RatioPreset'
      required:
      - originalHeight
      - originalUrl
      - originalWidth
      - presets
    FramingRequest:
      type: object
      properties:
        ratio:
          enum:
          - portrait
          - square
          - landscape
          type: string
          x-spec-enum-id: d9508978e7b82fb7
        mode:
          enum:
          - crop
          - pad
          type: string
          x-spec-enum-id: b780adfdfe744445
        position:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - mode
      - ratio
    FreeSlot:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
        scheduledAt:
          type: string
          format: date-time
        timeReason:
          enum:
          - default_time
          - best_hour
          - manual
          - immediate
          type: string
          x-spec-enum-id: 71a98dde9425d398
        timeSampleCount:
          type: integer
      required:
      - channelId
      - localDate
      - scheduledAt
      - timeReason
      - timeSampleCount
    FreeSlotList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FreeSlot'
      required:
      - results
    GenerationJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        weekStart:
          type: string
          format: date
        status:
          enum:
          - running
          - succeeded
          - partially_failed
          - failed
          type: string
          x-spec-enum-id: 05be4aad9037334e
        createdCount:
          type: integer
        skippedCount:
          type: integer
        failedCount:
          type: integer
        pendingSlots:
          type: array
          items:
            $ref: '#/components/schemas/PendingSlot'
        skips:
          type: array
          items:
            $ref: '#/components/schemas/SkipCount'
        failures:
          type: array
          items:
            $ref: '#/components/schemas/FailureCount'
      required:
      - createdCount
      - failedCount
      - failures
      - id
      - pendingSlots
      - skippedCount
      - skips
      - status
      - weekStart
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
        dispatcher:
          type: boolean
          description: Whether it ran in the last 5 minutes.
      required:
      - database
      - dispatcher
      - redis
    HiddenCount:
      type: object
      properties:
        kind:
          enum:
          - client
          - amount
          - email
          - phone
          - iban
          - address
          - birth_date
          type: string
          x-spec-enum-id: afacd5c3b173110c
        count:
          type: integer
      required:
      - count
      - kind
    History:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
      required:
      - results
    HistoryEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - submitted
          - sent_to_client
          - approved
          - changes_requested
          - comment
          type: string
          x-spec-enum-id: 54c7a6c5daca85ba
        createdAt:
          type: string
          format: date-time
        authorName:
          type: string
        isByClient:
          type: boolean
        isSuperseded:
          type: boolean
        text:
          type: string
        isInternal:
          type: boolean
      required:
      - authorName
      - createdAt
      - id
      - isByClient
      - isInternal
      - isSuperseded
      - kind
      - text
    Holiday:
      type: object
      properties:
        date:
          type: string
          format: date
        name:
          type: string
        brandIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - brandIds
      - date
      - name
    HomeCityRequest:
      type: object
      properties:
        cityId:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - cityId
    Idea:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        origin:
          enum:
          - typed
          - voice
          - share
          - reminder
          - assistant
          type: string
          x-spec-enum-id: e879d508490613f7
        brandId:
          type: string
          format: uuid
          nullable: true
        suggestedBrandId:
          type: string
          format: uuid
          nullable: true
        suggestedChannelId:
          type: string
          format: uuid
          nullable: true
        suggestedSlot:
          type: string
          format: date-time
          nullable: true
        wordCount:
          type: integer
        splitCount:
          type: integer
          description: 0 when the idea is too short to split.
        url:
          type: string
        linkStatus:
          enum:
          - none
          - pending
          - read
          - failed
          type: string
          x-spec-enum-id: db56967555057288
        title:
          type: string
        text:
          type: string
        status:
          enum:
          - new
          - used
          - dismissed
          type: string
          x-spec-enum-id: 87e0e6296e005683
      required:
      - brandId
      - createdAt
      - id
      - linkStatus
      - origin
      - splitCount
      - status
      - suggestedBrandId
      - suggestedChannelId
      - suggestedSlot
      - text
      - title
      - url
      - wordCount
    IdeaAssignmentRequest:
      type: object
      properties:
        slot:
          type: string
          format: date-time
          description: Defaults to the next free slot.
        channelId:
          type: string
          format: uuid
      required:
      - channelId
    IdeaDestinationRequest:
      type: object
      properties:
        slot:
          type: string
          format: date-time
          description: Defaults to the next free slot.
        channelId:
          type: string
          format: uuid
          description: Defaults to the suggestion.
    IdeaDraft:
      type: object
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        scheduledAt:
          type: string
          format: date-time
      required:
      - channelId
      - id
      - scheduledAt
    IdeaDraftList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IdeaDraft'
      required:
      - results
    IdeaPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IdeaSummary'
        totalCount:
          type: integer
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
      - totalCount
    IdeaSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        origin:
          enum:
          - typed
          - voice
          - share
          - reminder
          - assistant
          type: string
          x-spec-enum-id: e879d508490613f7
        brandId:
          type: string
          format: uuid
          nullable: true
        suggestedBrandId:
          type: string
          format: uuid
          nullable: true
        suggestedChannelId:
          type: string
          format: uuid
          nullable: true
        suggestedSlot:
          type: string
          format: date-time
          nullable: true
        wordCount:
          type: integer
        splitCount:
          type: integer
          description: 0 when the idea is too short to split.
        url:
          type: string
        linkStatus:
          enum:
          - none
          - pending
          - read
          - failed
          type: string
          x-spec-enum-id: db56967555057288
        title:
          type: string
        excerpt:
          type: string
        needsText:
          type: boolean
          description: The idea is a link that was not read.
      required:
      - brandId
      - createdAt
      - excerpt
      - id
      - linkStatus
      - needsText
      - origin
      - splitCount
      - suggestedBrandId
      - suggestedChannelId
      - suggestedSlot
      - title
      - url
      - wordCount
    IdeaTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: At most 200000 characters.
      required:
      - text
    InboxComment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        postId:
          type: string
          format: uuid
        postOpeningLine:
          type: string
        postUrl:
          type: string
        externalPostId:
          type: string
        author:
          type: string
        text:
          type: string
        receivedAt:
          type: string
          format: date-time
        status:
          enum:
          - new
          - replied
          - dismissed
          type: string
          x-spec-enum-id: c1c602d1704e85f5
        suggestedReply:
          type: string
        draftState:
          enum:
          - missing
          - pending
          - failed
          - suggested
          - edited
          type: string
          x-spec-enum-id: a5eead1653636d5d
        isUnconfirmed:
          type: boolean
          description: An earlier reply may have been sent.
      required:
      - author
      - channelId
      - draftState
      - externalPostId
      - id
      - isUnconfirmed
      - network
      - postId
      - postOpeningLine
      - postUrl
      - receivedAt
      - status
      - suggestedReply
      - text
    InboxPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxComment'
        hasMore:
          type: boolean
      required:
      - hasMore
      - results
    InboxSummary:
      type: object
      properties:
        newCount:
          type: integer
        deniedChannelIds:
          type: array
          items:
            type: string
            format: uuid
          description: Connected without the permission to read comments.
      required:
      - deniedChannelIds
      - newCount
    Invitation:
      type: object
      properties:
        role:
          enum:
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: ca4ae91d175d7d8b
        id:
          type: string
          format: uuid
        email:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - email
      - expiresAt
      - id
      - role
    InvitationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
      required:
      - results
    LearnedHabit:
      type: object
      properties:
        habit:
          enum:
          - removes_hashtags
          - reduces_hashtags
          - adds_hashtags
          - removes_emoji
          - adds_emoji
          - removes_questions
          - adds_questions
          - removes_exclamations
          - adds_exclamations
          - removes_line_breaks
          - adds_line_breaks
          - removes_dashes
          - shortens
          - lengthens
          type: string
          x-spec-enum-id: 6bc8bf5e4dd254d6
        editCount:
          type: integer
      required:
      - editCount
      - habit
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
        place:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        origin:
          enum:
          - device
          - manual
          - calendar
          type: string
          x-spec-enum-id: 997b6ca3dbbee6c7
        isFlight:
          type: boolean
      required:
      - endDate
      - id
      - isFlight
      - origin
      - place
      - startDate
    LocationSettings:
      type: object
      properties:
        homeCity:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
        deviceCity:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
          description: Reported in the last 24 hours.
        manualStays:
          type: array
          items:
            $ref: '#/components/schemas/Location'
      required:
      - deviceCity
      - homeCity
      - manualStays
    LogoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ManualPublicationRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
      required:
      - revision
    MaskingPreview:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    MaskingPreviewInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 5000
        language:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
      required:
      - language
      - text
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        locale:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
        plan:
          enum:
          - trial
          - active
          - expired
          type: string
          x-spec-enum-id: 306aa0340db3e624
        trialEndsAt:
          type: string
          format: date-time
        workspaces:
          type: array
          items:
            $ref: '#/components/schemas/MyWorkspace'
          description: The default workspace is first.
      required:
      - email
      - id
      - locale
      - name
      - plan
      - trialEndsAt
      - workspaces
    MeasuredStyle:
      type: object
      properties:
        wordsPerPost:
          type: integer
        wordsPerSentence:
          type: integer
        paragraphsPerPost:
          type: integer
        emojiPerPost:
          type: number
          format: double
        hashtagsPerPost:
          type: number
          format: double
        percentWithQuestion:
          type: integer
        formOfAddress:
          enum:
          - informal
          - formal
          - null
          type: string
          x-spec-enum-id: 0c6d78e6533ab172
          nullable: true
      required:
      - emojiPerPost
      - formOfAddress
      - hashtagsPerPost
      - paragraphsPerPost
      - percentWithQuestion
      - wordsPerPost
      - wordsPerSentence
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          - video
          type: string
          x-spec-enum-id: 34bdef6543e74c4d
        origin:
          enum:
          - upload
          - design_tool
          - text_card
          type: string
          x-spec-enum-id: 768896344004ae8c
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
        width:
          type: integer
        height:
          type: integer
        durationSeconds:
          type: number
          format: double
          nullable: true
        altText:
          type: string
      required:
      - altText
      - durationSeconds
      - height
      - id
      - kind
      - origin
      - thumbnailUrl
      - url
      - width
    MediaLimits:
      type: object
      properties:
        maxVideoMegabytes:
          type: integer
      required:
      - maxVideoMegabytes
    MediaUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Repeating an id returns the first upload.
        file:
          type: string
          format: binary
      required:
      - file
    Member:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - owner
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: 4cd9ff42054b93b5
      required:
      - email
      - name
      - role
      - userId
    MemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - results
    MemberRoleRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: ca4ae91d175d7d8b
      required:
      - role
    MetricSummary:
      type: object
      properties:
        metric:
          enum:
          - reach
          - reactions
          - comments
          - followers
          - web_visits
          type: string
          x-spec-enum-id: bc61bbc1aa12836a
        value:
          type: integer
          nullable: true
        previousValue:
          type: integer
          nullable: true
        dailyValues:
          type: array
          items:
            type: integer
            nullable: true
        previousDailyValues:
          type: array
          items:
            type: integer
            nullable: true
        gaps:
          type: array
          items:
            $ref: '#/components/schemas/ChannelGap'
          description: The channels that `value` does not cover.
      required:
      - dailyValues
      - gaps
      - metric
      - previousDailyValues
      - previousValue
      - value
    MovedPostCount:
      type: object
      properties:
        movedPostCount:
          type: integer
      required:
      - movedPostCount
    MyWorkspace:
      type: object
      description: A workspace of the user. Its plan is the owner's, which governs
        every member.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          enum:
          - owner
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: 4cd9ff42054b93b5
        plan:
          enum:
          - trial
          - active
          - expired
          type: string
          x-spec-enum-id: 306aa0340db3e624
        trialEndsAt:
          type: string
          format: date-time
      required:
      - id
      - name
      - plan
      - role
      - trialEndsAt
    NetworkLimits:
      type: object
      properties:
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        maxTextLength:
          type: integer
        foldLength:
          type: integer
        maxImageCount:
          type: integer
        requiredMedia:
          enum:
          - none
          - image_or_video
          - video
          type: string
          x-spec-enum-id: 605ce7fd78ddba24
      required:
      - foldLength
      - maxImageCount
      - maxTextLength
      - network
      - requiredMedia
    NetworkLimitsList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NetworkLimits'
      required:
      - results
    NetworkOptions:
      type: object
      description: 'A draft may be incomplete: a missing option is an approval blocker,
        not a field error.'
      properties:
        title:
          type: string
          maxLength: 100
        visibility:
          enum:
          - public
          - unlisted
          - private
          type: string
          x-spec-enum-id: c6a5bae6bbbd286e
        madeForKids:
          type: boolean
        categoryId:
          type: string
          pattern: ^[0-9]{1,3}$
        tags:
          type: array
          items:
            type: string
            maxLength: 500
          maxItems: 500
        privacyLevel:
          enum:
          - PUBLIC_TO_EVERYONE
          - MUTUAL_FOLLOW_FRIENDS
          - FOLLOWER_OF_CREATOR
          - SELF_ONLY
          type: string
          x-spec-enum-id: 60b3732b4e5975e6
        allowComment:
          type: boolean
        allowDuet:
          type: boolean
        allowStitch:
          type: boolean
        isCommercial:
          type: boolean
        promotesOwnBrand:
          type: boolean
        isBrandedContent:
          type: boolean
    NetworkOptionsRequest:
      type: object
      description: 'A draft may be incomplete: a missing option is an approval blocker,
        not a field error.'
      properties:
        title:
          type: string
          maxLength: 100
        visibility:
          enum:
          - public
          - unlisted
          - private
          type: string
          x-spec-enum-id: c6a5bae6bbbd286e
        madeForKids:
          type: boolean
        categoryId:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,3}$
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 500
        privacyLevel:
          enum:
          - PUBLIC_TO_EVERYONE
          - MUTUAL_FOLLOW_FRIENDS
          - FOLLOWER_OF_CREATOR
          - SELF_ONLY
          type: string
          x-spec-enum-id: 60b3732b4e5975e6
        allowComment:
          type: boolean
        allowDuet:
          type: boolean
        allowStitch:
          type: boolean
        isCommercial:
          type: boolean
        promotesOwnBrand:
          type: boolean
        isBrandedContent:
          type: boolean
    NewBlockedDayRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        reason:
          type: string
          default: ''
          maxLength: 80
        brandId:
          type: string
          format: uuid
          description: Defaults to every brand.
      required:
      - date
    NewBrandRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        language:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        postingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
        defaultTimes:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          maxItems: 7
          minItems: 1
        topics:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 30
        audience:
          type: string
          maxLength: 500
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        formOfAddress:
          enum:
          - informal
          - formal
          type: string
          x-spec-enum-id: 0c6d78e6533ab172
        websiteUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 200
          - type: string
            maxLength: 0
        holidayCountry:
          type: string
          maxLength: 2
        holidayRegion:
          type: string
          maxLength: 40
        isPaused:
          type: boolean
        isArchived:
          type: boolean
        generatesAutomatically:
          type: boolean
        generationDay:
          type: integer
          maximum: 6
          minimum: 0
        requiresClientApproval:
          type: boolean
        followedUserId:
          type: string
          format: uuid
          nullable: true
        postsOnTravelDays:
          type: boolean
      required:
      - language
      - name
      - postingDays
      - timezone
    NewChannelRequest:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
      required:
      - brandId
      - network
    NewClientCommentRequest:
      type: object
      properties:
        author:
          type: string
          default: ''
          maxLength: 100
        postId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - postId
      - text
    NewCompetitorRequest:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        handle:
          type: string
          minLength: 1
          description: '`name`, `@name` or a profile URL.'
          maxLength: 500
      required:
      - brandId
      - handle
    NewIdeaRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: At most 200000 characters.
        id:
          type: string
          format: uuid
          description: Makes a repeated request harmless.
        origin:
          enum:
          - typed
          - voice
          - share
          - reminder
          - assistant
          type: string
          x-spec-enum-id: e879d508490613f7
          default: typed
        brandId:
          type: string
          format: uuid
          nullable: true
      required:
      - text
    NewInvitationRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: ca4ae91d175d7d8b
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
    NewPostRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated request harmless.
        channelId:
          type: string
          format: uuid
        text:
          type: string
          default: ''
          maxLength: 100000
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        networkOptions:
          $ref: '#/components/schemas/NetworkOptionsRequest'
        scheduledAt:
          type: string
          format: date-time
          description: Defaults to the next free slot.
      required:
      - channelId
    NewReviewCommentRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
        isInternal:
          type: boolean
          default: true
      required:
      - text
    NewSensitiveTermRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        rule:
          enum:
          - always_hide
          - never_hide
          type: string
          x-spec-enum-id: 294e9aaaaf10caab
      required:
      - rule
      - text
    NewSourceRequest:
      type: object
      properties:
        provider:
          enum:
          - google_calendar
          - microsoft_calendar
          - caldav
          - ics
          - gmail
          - microsoft_mail
          - imap
          - hubspot
          - pipedrive
          - notion
          - feed
          type: string
          x-spec-enum-id: 84023b7fb474167e
        brandIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        resultId:
          type: string
          minLength: 1
          description: For OAuth.
          maxLength: 100
        url:
          type: string
          minLength: 1
          description: For caldav, ics and feed.
          format: uri
          maxLength: 2000
        host:
          type: string
          minLength: 1
          description: For imap.
          maxLength: 253
          pattern: ^[\w.-]+$
        port:
          type: integer
          maximum: 65535
          minimum: 1
          default: 993
          description: For imap.
        username:
          type: string
          minLength: 1
          description: For caldav and imap.
          maxLength: 254
        password:
          type: string
          minLength: 1
          description: For caldav and imap.
          maxLength: 500
      required:
      - brandIds
      - provider
    NewStayRequest:
      type: object
      properties:
        cityId:
          type: integer
          maximum: 2147483647
          minimum: 1
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        replacedLocationId:
          type: string
          format: uuid
      required:
      - cityId
      - endDate
      - startDate
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - week_ready
          - approval_requested
          - changes_requested
          - client_approved
          - client_commented
          - client_review_pending
          - post_due
          - post_failed
          - posts_missed
          - post_moved
          - channel_expiring
          - channel_expired
          - source_expired
          - report_ready
          type: string
          x-spec-enum-id: d92b8c5449b2e2e8
        title:
          type: string
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        workspaceId:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
          nullable: true
        revision:
          type: integer
          nullable: true
        channelId:
          type: string
          format: uuid
          nullable: true
        weekStart:
          type: string
          format: date
          nullable: true
      required:
      - body
      - channelId
      - createdAt
      - id
      - kind
      - postId
      - revision
      - title
      - weekStart
      - workspaceId
    NotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - results
    NotionExport:
      type: object
      properties:
        pageTitle:
          type: string
        databaseUrl:
          type: string
        status:
          enum:
          - idle
          - running
          - waiting
          - failed
          type: string
          x-spec-enum-id: b5029d6c8140ea37
        failureReason:
          enum:
          - access_expired
          - page_missing
          - refused
          - unavailable
          - interrupted
          - ''
          type: string
          x-spec-enum-id: 6e5ec93e8f1727e2
        exportedAt:
          type: string
          format: date-time
          nullable: true
        rowCount:
          type: integer
      required:
      - databaseUrl
      - exportedAt
      - failureReason
      - pageTitle
      - rowCount
      - status
    NotionExportState:
      type: object
      properties:
        isAvailable:
          type: boolean
          description: False without the export's OAuth client.
        connection:
          allOf:
          - $ref: '#/components/schemas/NotionExport'
          nullable: true
      required:
      - connection
      - isAvailable
    NotionPage:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
      required:
      - id
      - title
    NotionPageChoiceRequest:
      type: object
      properties:
        resultId:
          type: string
          minLength: 1
          maxLength: 100
        pageId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - pageId
      - resultId
    NotionPageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NotionPage'
      required:
      - results
    OpeningLineChoiceRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 1
          description: The revision that was edited.
        index:
          type: integer
          minimum: 0
      required:
      - baseRevision
      - index
    OpeningWeek:
      type: object
      properties:
        weekStart:
          type: string
          format: date
      required:
      - weekStart
    OwnershipTransferRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    PastedPostsRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: Posts separated by a line of `---` or by two blank lines.
          maxLength: 200000
      required:
      - text
    PatchedBrandSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        language:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        postingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
        defaultTimes:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          maxItems: 7
          minItems: 1
        topics:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 30
        audience:
          type: string
          maxLength: 500
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        formOfAddress:
          enum:
          - informal
          - formal
          type: string
          x-spec-enum-id: 0c6d78e6533ab172
        websiteUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 200
          - type: string
            maxLength: 0
        holidayCountry:
          type: string
          maxLength: 2
        holidayRegion:
          type: string
          maxLength: 40
        isPaused:
          type: boolean
        isArchived:
          type: boolean
        generatesAutomatically:
          type: boolean
        generationDay:
          type: integer
          maximum: 6
          minimum: 0
        requiresClientApproval:
          type: boolean
        followedUserId:
          type: string
          format: uuid
          nullable: true
        postsOnTravelDays:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        locale:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
    PatchedVoiceSettingsRequest:
      type: object
      properties:
        styleNotes:
          type: string
          maxLength: 2000
        bannedWords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 100
    PatchedWorkspaceSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        twoStepApproval:
          type: boolean
        whiteLabelColor:
          oneOf:
          - type: string
            pattern: ^#[0-9A-Fa-f]{6}$
          - type: string
            maxLength: 0
    PendingSlot:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
      required:
      - channelId
      - localDate
    PlaceholderReplacementRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 1
          description: The revision that was edited.
        placeholder:
          type: string
          minLength: 1
        replacement:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - baseRevision
      - placeholder
      - replacement
    PlanChangeRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        paidUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - paidUntil
      - userId
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brandId:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        status:
          enum:
          - draft
          - in_review
          - changes_requested
          - approved_1
          - approved
          - scheduled
          - published
          - failed
          type: string
          x-spec-enum-id: ad23d59a3cc5690a
        revision:
          type: integer
        scheduledAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
          description: The date in the brand's time zone.
        timeReason:
          enum:
          - default_time
          - best_hour
          - manual
          - immediate
          type: string
          x-spec-enum-id: 6499e57836c0f2aa
        materialKind:
          enum:
          - manual
          - idea
          - voice_note
          - article
          - deal
          - meeting
          - note
          - news
          - mail
          - topic
          type: string
          x-spec-enum-id: 2185ef9661468cea
        materialLabel:
          type: string
        failureReason:
          type: string
        text:
          type: string
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        networkOptions:
          $ref: '#/components/schemas/NetworkOptions'
        openingLines:
          type: array
          items:
            type: string
        topic:
          type: string
        timeSampleCount:
          type: integer
        sourceIdeaId:
          type: string
          format: uuid
          nullable: true
        sourceEventId:
          type: string
          format: uuid
          nullable: true
        createdById:
          type: string
          format: uuid
          nullable: true
        brandName:
          type: string
        language:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
        timezone:
          type: string
        maxTextLength:
          type: integer
        foldLength:
          type: integer
        isEditable:
          type: boolean
        canUndo:
          type: boolean
        allowedActions:
          type: array
          items:
            enum:
            - submit
            - approve
            - request_changes
            - send_review_link
            type: string
            x-spec-enum-id: 123a65888e7d6a20
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
        unsupportedFigures:
          type: array
          items:
            type: string
        hasOutdatedTextCard:
          type: boolean
        hiddenCounts:
          type: array
          items:
            $ref: '#/components/schemas/HiddenCount'
          nullable: true
          description: Null when nothing was sent to the AI.
        publishingStartedAt:
          type: string
          format: date-time
          nullable: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
        externalPostId:
          type: string
        externalUrl:
          type: string
      required:
      - allowedActions
      - blockers
      - brandId
      - brandName
      - canUndo
      - channelId
      - createdById
      - externalPostId
      - externalUrl
      - failureReason
      - foldLength
      - hasOutdatedTextCard
      - hiddenCounts
      - id
      - isEditable
      - language
      - localDate
      - materialKind
      - materialLabel
      - maxTextLength
      - media
      - mediaIds
      - network
      - networkOptions
      - openingLines
      - publishedAt
      - publishingStartedAt
      - revision
      - scheduledAt
      - sourceEventId
      - sourceIdeaId
      - status
      - text
      - timeReason
      - timeSampleCount
      - timezone
      - topic
      - unsupportedFigures
    PostChangesRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 1
          description: The revision that was edited.
        text:
          type: string
          maxLength: 100000
        channelId:
          type: string
          format: uuid
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        networkOptions:
          $ref: '#/components/schemas/NetworkOptionsRequest'
      required:
      - baseRevision
    PostExportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: LinkedIn's ZIP or its Shares.csv.
      required:
      - file
    PostFigure:
      type: object
      properties:
        metric:
          enum:
          - reach
          - reactions
          - comments
          - followers
          - web_visits
          type: string
          x-spec-enum-id: bc61bbc1aa12836a
        value:
          type: integer
          nullable: true
        gapReason:
          enum:
          - not_provided
          - not_connected
          - not_linked
          - withheld
          - pending
          - no_analytics
          - no_tracked_link
          - null
          type: string
          x-spec-enum-id: ae4b4b252dfcb6b0
          nullable: true
      required:
      - gapReason
      - metric
      - value
    PostList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PostSummary'
      required:
      - results
    PostMove:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        movedFrom:
          type: string
          format: date-time
        isForTravel:
          type: boolean
          description: False for a blocked day.
      required:
      - isForTravel
      - movedFrom
      - postId
    PostResult:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        brandName:
          type: string
        openingLine:
          type: string
        localDate:
          type: string
          format: date
        views:
          type: integer
          nullable: true
        figures:
          type: array
          items:
            $ref: '#/components/schemas/PostFigure'
      required:
      - brandName
      - figures
      - localDate
      - network
      - openingLine
      - postId
      - views
    PostResultPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PostResult'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    PostRetryRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
        isConfirmedAbsent:
          type: boolean
          default: false
          description: The user has checked that the post is not on the network.
      required:
      - revision
    PostSlotRequest:
      type: object
      properties:
        localDate:
          type: string
          format: date
          description: In the brand's time zone.
      required:
      - localDate
    PostSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brandId:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        status:
          enum:
          - draft
          - in_review
          - changes_requested
          - approved_1
          - approved
          - scheduled
          - published
          - failed
          type: string
          x-spec-enum-id: ad23d59a3cc5690a
        revision:
          type: integer
        scheduledAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
          description: The date in the brand's time zone.
        timeReason:
          enum:
          - default_time
          - best_hour
          - manual
          - immediate
          type: string
          x-spec-enum-id: 6499e57836c0f2aa
        materialKind:
          enum:
          - manual
          - idea
          - voice_note
          - article
          - deal
          - meeting
          - note
          - news
          - mail
          - topic
          type: string
          x-spec-enum-id: 2185ef9661468cea
        materialLabel:
          type: string
        failureReason:
          type: string
        excerpt:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        missingMedia:
          enum:
          - image
          - video
          - null
          type: string
          x-spec-enum-id: 34bdef6543e74c4d
          nullable: true
        isWaitingForMe:
          type: boolean
        isWithClient:
          type: boolean
        needsReviewLink:
          type: boolean
          description: Only the client's approval is missing, and no valid link shows
            the post.
      required:
      - brandId
      - channelId
      - excerpt
      - failureReason
      - id
      - isWaitingForMe
      - isWithClient
      - localDate
      - materialKind
      - materialLabel
      - missingMedia
      - needsReviewLink
      - network
      - revision
      - scheduledAt
      - status
      - thumbnailUrl
      - timeReason
    PostTextCardRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
      required:
      - revision
    PostTimeRequest:
      type: object
      properties:
        localDate:
          type: string
          format: date
          description: In the brand's time zone.
        localTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: In the brand's time zone.
        isConfirmed:
          type: boolean
          default: false
          description: Overrides the warning of `time_needs_confirmation`.
      required:
      - localDate
      - localTime
    PromptRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        instructions:
          type: string
          description: The system message; it holds no user text.
        sentText:
          type: string
          description: The user message, a masked JSON document.
        hiddenCounts:
          type: array
          items:
            $ref: '#/components/schemas/HiddenCount'
      required:
      - createdAt
      - hiddenCounts
      - id
      - instructions
      - sentText
    PromptRecordList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PromptRecord'
      required:
      - results
    Publication:
      type: object
      properties:
        phase:
          enum:
          - unapproved
          - waiting
          - paused
          - needs_reconnect
          - not_connected
          - due_by_hand
          - publishing
          - retrying
          - published
          - failed
          - outcome_unknown
          type: string
          x-spec-enum-id: b55861d9d2858757
        reason:
          enum:
          - access_denied
          - api_version_retired
          - app_not_approved
          - content_rejected
          - credential_expired
          - daily_limit_reached
          - duplicate_post
          - media_processing
          - media_rejected
          - media_unreachable
          - options_rejected
          - outcome_unknown
          - provider_rejected
          - provider_unavailable
          - rate_limited
          - text_too_long
          - approval_missing
          - brand_paused
          - internal_error
          - missed
          - plan_expired
          - null
          type: string
          x-spec-enum-id: d827e45abf3fadce
          nullable: true
        retryAt:
          type: string
          format: date-time
          nullable: true
        actions:
          type: array
          items:
            enum:
            - connect
            - reconnect
            - retry
            - reschedule
            - share
            - mark_posted
            type: string
            x-spec-enum-id: cf093f1e4ed5c1d8
          description: What the member may do, the recommended action first.
      required:
      - actions
      - phase
      - reason
      - retryAt
    QuickPostCheck:
      type: object
      properties:
        channels:
          type: array
          items:
            $ref: '#/components/schemas/ChannelCheck'
        timeWarnings:
          type: array
          items:
            $ref: '#/components/schemas/BrandTimeWarning'
      required:
      - channels
      - timeWarnings
    QuickPostContentRequest:
      type: object
      properties:
        targets:
          type: array
          items:
            $ref: '#/components/schemas/QuickPostTargetRequest'
          maxItems: 50
          minItems: 1
        text:
          type: string
          maxLength: 100000
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        scheduledAt:
          type: string
          format: date-time
      required:
      - mediaIds
      - targets
      - text
    QuickPostRequest:
      type: object
      properties:
        targets:
          type: array
          items:
            $ref: '#/components/schemas/QuickPostTargetRequest'
          maxItems: 50
          minItems: 1
        text:
          type: string
          maxLength: 100000
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        scheduledAt:
          type: string
          format: date-time
        idempotencyKey:
          type: string
          format: uuid
        timing:
          enum:
          - now
          - next_slot
          - manual
          type: string
          x-spec-enum-id: 0626178aef31a324
      required:
      - idempotencyKey
      - mediaIds
      - targets
      - text
      - timing
    QuickPostTargetRequest:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        networkOptions:
          $ref: '#/components/schemas/NetworkOptionsRequest'
      required:
      - channelId
    RankedOpeningLine:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        text:
          type: string
        reactionRate:
          type: number
          format: double
        reach:
          type: integer
        webVisits:
          type: integer
          nullable: true
      required:
      - postId
      - reach
      - reactionRate
      - text
      - webVisits
    RankedTopic:
      type: object
      properties:
        topic:
          type: string
        reactionRate:
          type: number
          format: double
        sampleCount:
          type: integer
      required:
      - reactionRate
      - sampleCount
      - topic
    Rankings:
      type: object
      properties:
        sampleCount:
          type: integer
        topics:
          type: array
          items:
            $ref: '#/components/schemas/RankedTopic'
        openingLines:
          type: array
          items:
            $ref: '#/components/schemas/RankedOpeningLine'
      required:
      - openingLines
      - sampleCount
      - topics
    RatioPreset:
      type: object
      properties:
        ratio:
          enum:
          - portrait
          - square
          - landscape
          type: string
          x-spec-enum-id: d9508978e7b82fb7
        name:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - name
      - ratio
      - width
    ReceivedInvitation:
      type: object
      properties:
        role:
          enum:
          - admin
          - approver
          - editor
          type: string
          x-spec-enum-id: ca4ae91d175d7d8b
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        workspaceName:
          type: string
        inviterName:
          type: string
      required:
      - id
      - inviterName
      - role
      - workspaceId
      - workspaceName
    ReceivedInvitationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
      required:
      - results
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    Refusal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: The error code that a request for this post gets.
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
      required:
      - blockers
      - code
      - id
    Region:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    RegionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Region'
      required:
      - results
    RejectionRequest:
      type: object
      properties:
        cityId:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
          description: Null for a flight day without a city.
        date:
          type: string
          format: date
      required:
      - cityId
      - date
    ReplyDraftRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 10000
      required:
      - text
    ReplyRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 10000
        isResendConfirmed:
          type: boolean
          default: false
      required:
      - text
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
        brandId:
          type: string
          format: uuid
          nullable: true
          description: Null for the whole workspace.
        status:
          enum:
          - building
          - ready
          - failed
          type: string
          x-spec-enum-id: 203ede150db434fb
        builtAt:
          type: string
          format: date-time
          nullable: true
        fileName:
          type: string
          readOnly: true
        pdfUrl:
          type: string
          nullable: true
          readOnly: true
          description: Requires the bearer token.
      required:
      - brandId
      - builtAt
      - fileName
      - id
      - month
      - pdfUrl
      - status
    ReportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
      required:
      - results
    ReviewBatch:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewResult'
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/Refusal'
      required:
      - refusals
      - results
    ReviewLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
        url:
          type: string
          readOnly: true
        expiresAt:
          type: string
          format: date-time
        brandId:
          type: string
          format: uuid
        brandName:
          type: string
        timezone:
          type: string
        creatorName:
          type: string
        postCount:
          type: integer
        approvedCount:
          type: integer
        firstScheduledAt:
          type: string
          format: date-time
          nullable: true
        lastScheduledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approvedCount
      - brandId
      - brandName
      - creatorName
      - expiresAt
      - firstScheduledAt
      - id
      - lastScheduledAt
      - postCount
      - timezone
      - token
      - url
    ReviewLinkAddress:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
        url:
          type: string
          readOnly: true
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - token
      - url
    ReviewLinkList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewLink'
      required:
      - results
    ReviewQueue:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewQueueItem'
      required:
      - results
    ReviewQueueItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        brandId:
          type: string
          format: uuid
        brandName:
          type: string
        timezone:
          type: string
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        status:
          enum:
          - draft
          - in_review
          - changes_requested
          - approved_1
          - approved
          - scheduled
          - published
          - failed
          type: string
          x-spec-enum-id: ad23d59a3cc5690a
        scheduledAt:
          type: string
          format: date-time
        title:
          type: string
          readOnly: true
        text:
          type: string
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
        isWithClient:
          type: boolean
        isLate:
          type: boolean
      required:
      - blockers
      - brandId
      - brandName
      - id
      - isLate
      - isWithClient
      - media
      - network
      - revision
      - scheduledAt
      - status
      - text
      - timezone
      - title
    ReviewResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - in_review
          - changes_requested
          - approved_1
          - approved
          - scheduled
          - published
          - failed
          type: string
          x-spec-enum-id: ad23d59a3cc5690a
        scheduledAt:
          type: string
          format: date-time
        isMoved:
          type: boolean
          description: The time had passed; this is the next slot.
      required:
      - id
      - isMoved
      - scheduledAt
      - status
    ReviewedRevisionRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
          description: The revision that was on screen.
      required:
      - revision
    RevisionReferenceListRequest:
      type: object
      properties:
        posts:
          type: array
          items:
            $ref: '#/components/schemas/RevisionReferenceRequest'
          maxItems: 300
          minItems: 1
      required:
      - posts
    RevisionReferenceRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 1
          description: The revision that was on screen.
        id:
          type: string
          format: uuid
      required:
      - id
      - revision
    RewriteRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 1
          description: The revision that was edited.
        kind:
          enum:
          - shorter
          - more_personal
          - custom
          type: string
          x-spec-enum-id: 65b9a117baf08b11
        instruction:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - baseRevision
      - kind
    SensitiveTerm:
      type: object
      properties:
        text:
          type: string
          maxLength: 200
        rule:
          enum:
          - always_hide
          - never_hide
          type: string
          x-spec-enum-id: 294e9aaaaf10caab
        id:
          type: string
          format: uuid
      required:
      - id
      - rule
      - text
    SensitiveTermList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SensitiveTerm'
        sourceTermCount:
          type: integer
          description: Names from connected sources.
      required:
      - results
      - sourceTermCount
    SentPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - in_review
          - changes_requested
          - approved_1
          - approved
          - scheduled
          - published
          - failed
          type: string
          x-spec-enum-id: ad23d59a3cc5690a
        scheduledAt:
          type: string
          format: date-time
        timeReason:
          enum:
          - default_time
          - best_hour
          - manual
          - immediate
          type: string
          x-spec-enum-id: 6499e57836c0f2aa
      required:
      - channelId
      - id
      - scheduledAt
      - status
      - timeReason
    SentPostList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SentPost'
      required:
      - results
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
          default: en
      required:
      - email
    SkipCount:
      type: object
      properties:
        reason:
          enum:
          - past
          - filled
          - holiday
          - travel
          - blocked
          type: string
          x-spec-enum-id: 75f8dc76e89851af
        count:
          type: integer
      required:
      - count
      - reason
    Source:
      type: object
      properties:
        id:
          type: string
          format: uuid
        provider:
          enum:
          - google_calendar
          - microsoft_calendar
          - caldav
          - ics
          - gmail
          - microsoft_mail
          - imap
          - hubspot
          - pipedrive
          - notion
          - feed
          type: string
          x-spec-enum-id: 84023b7fb474167e
        kind:
          enum:
          - mail
          - calendar
          - crm
          - notes
          - news
          type: string
          x-spec-enum-id: f40795f4658a3c4d
        accountName:
          type: string
        brandIds:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - connected
          - expired
          - error
          type: string
          x-spec-enum-id: c6ccc7daefc680d2
        failureReason:
          enum:
          - credential_expired
          - link_revoked
          - provider_unavailable
          - provider_rejected
          - rate_limited
          - invalid_url
          - host_not_found
          - address_not_public
          - tls_required
          - invalid_certificate
          - response_too_large
          - not_a_calendar
          - not_caldav
          - no_calendars
          - not_a_feed
          - null
          type: string
          x-spec-enum-id: d3ff5c80864939d0
          nullable: true
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        isSyncing:
          type: boolean
        isPartial:
          type: boolean
        eventCount:
          type: integer
        connectedBy:
          type: string
        isOwn:
          type: boolean
        canManage:
          type: boolean
      required:
      - accountName
      - brandIds
      - canManage
      - connectedBy
      - eventCount
      - failureReason
      - id
      - isOwn
      - isPartial
      - isSyncing
      - kind
      - lastSyncAt
      - provider
      - status
    SourceAuthorizationRequest:
      type: object
      properties:
        provider:
          enum:
          - google_calendar
          - microsoft_calendar
          - caldav
          - ics
          - gmail
          - microsoft_mail
          - imap
          - hubspot
          - pipedrive
          - notion
          - feed
          type: string
          x-spec-enum-id: 84023b7fb474167e
      required:
      - provider
    SourceBrandsRequest:
      type: object
      properties:
        brandIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - brandIds
    SourceCredentialRequest:
      type: object
      properties:
        resultId:
          type: string
          minLength: 1
          description: For OAuth.
          maxLength: 100
        url:
          type: string
          minLength: 1
          description: For caldav, ics and feed.
          format: uri
          maxLength: 2000
        host:
          type: string
          minLength: 1
          description: For imap.
          maxLength: 253
          pattern: ^[\w.-]+$
        port:
          type: integer
          maximum: 65535
          minimum: 1
          default: 993
          description: For imap.
        username:
          type: string
          minLength: 1
          description: For caldav and imap.
          maxLength: 254
        password:
          type: string
          minLength: 1
          description: For caldav and imap.
          maxLength: 500
    SourceDetails:
      type: object
      properties:
        login:
          allOf:
          - $ref: '#/components/schemas/SourceLogin'
          description: The form's values other than its secret.
        events:
          type: array
          items:
            $ref: '#/components/schemas/SourceEvent'
          description: The stored events nearest to now.
      required:
      - events
      - login
    SourceEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date-time
      required:
      - date
      - id
      - title
    SourceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Source'
      required:
      - results
    SourceLogin:
      type: object
      properties:
        url:
          type: string
        host:
          type: string
        port:
          type: integer
        username:
          type: string
    SourceProvider:
      type: object
      properties:
        provider:
          enum:
          - google_calendar
          - microsoft_calendar
          - caldav
          - ics
          - gmail
          - microsoft_mail
          - imap
          - hubspot
          - pipedrive
          - notion
          - feed
          type: string
          x-spec-enum-id: 84023b7fb474167e
        kind:
          enum:
          - mail
          - calendar
          - crm
          - notes
          - news
          type: string
          x-spec-enum-id: f40795f4658a3c4d
        isConfigured:
          type: boolean
      required:
      - isConfigured
      - kind
      - provider
    SourceProviderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SourceProvider'
      required:
      - results
    Stats:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        postCount:
          type: integer
        metrics:
          type: array
          items:
            $ref: '#/components/schemas/MetricSummary'
        rankings:
          $ref: '#/components/schemas/Rankings'
      required:
      - endDate
      - metrics
      - postCount
      - rankings
      - startDate
    TextCardRequest:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 100000
      required:
      - brandId
      - text
    TikTokCreator:
      type: object
      properties:
        nickname:
          type: string
        privacyLevels:
          type: array
          items:
            enum:
            - PUBLIC_TO_EVERYONE
            - MUTUAL_FOLLOW_FRIENDS
            - FOLLOWER_OF_CREATOR
            - SELF_ONLY
            type: string
            x-spec-enum-id: 60b3732b4e5975e6
        isCommentDisabled:
          type: boolean
        isDuetDisabled:
          type: boolean
        isStitchDisabled:
          type: boolean
        maxVideoSeconds:
          type: integer
      required:
      - isCommentDisabled
      - isDuetDisabled
      - isStitchDisabled
      - maxVideoSeconds
      - nickname
      - privacyLevels
    TimeZone:
      type: object
      properties:
        name:
          type: string
        holidayCountry:
          type: string
      required:
      - holidayCountry
      - name
    TokenPair:
      type: object
      properties:
        refresh:
          type: string
          maxLength: 2000
        access:
          type: string
      required:
      - access
      - refresh
    TravelDay:
      type: object
      properties:
        date:
          type: string
          format: date
        location:
          $ref: '#/components/schemas/Location'
        userId:
          type: string
          format: uuid
        userName:
          type: string
        blocksPosting:
          type: boolean
      required:
      - blocksPosting
      - date
      - location
      - userId
      - userName
    TravelNotices:
      type: object
      properties:
        moves:
          type: array
          items:
            $ref: '#/components/schemas/PostMove'
        flaggedPosts:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedPost'
      required:
      - flaggedPosts
      - moves
    UnavailableDate:
      type: object
      properties:
        localDate:
          type: string
          format: date
        kind:
          enum:
          - holiday
          - travel
          - blocked
          type: string
          x-spec-enum-id: 4ba5b5501b543485
        name:
          type: string
      required:
      - kind
      - localDate
      - name
    UpcomingPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scheduledAt:
          type: string
          format: date-time
        timezone:
          type: string
        brandName:
          type: string
        network:
          enum:
          - linkedin_profile
          - linkedin_page
          - fb_page
          - instagram
          - tiktok
          - youtube
          - scheduler
          type: string
          x-spec-enum-id: ba04508e90259862
        firstLine:
          type: string
          readOnly: true
      required:
      - brandName
      - firstLine
      - id
      - network
      - scheduledAt
      - timezone
    UpcomingPostList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UpcomingPost'
      required:
      - results
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - en
          - de
          - hu
          type: string
          x-spec-enum-id: 4837ab2f939192fd
          default: en
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - email
    VoiceImportResult:
      type: object
      properties:
        importedCount:
          type: integer
        duplicateCount:
          type: integer
        generatedCount:
          type: integer
          description: Unedited AI drafts, which are skipped.
        tooShortCount:
          type: integer
        tooLongCount:
          type: integer
        overLimitCount:
          type: integer
      required:
      - duplicateCount
      - generatedCount
      - importedCount
      - overLimitCount
      - tooLongCount
      - tooShortCount
    VoiceProfile:
      type: object
      properties:
        styleNotes:
          type: string
          maxLength: 2000
        bannedWords:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 100
        brandId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          nullable: true
        sampleCount:
          type: integer
        measuredPostCount:
          type: integer
        measuredStyle:
          allOf:
          - $ref: '#/components/schemas/MeasuredStyle'
          nullable: true
        editCount:
          type: integer
        habits:
          type: array
          items:
            $ref: '#/components/schemas/LearnedHabit'
        avoidedWords:
          type: array
          items:
            type: string
        bestPosts:
          type: array
          items:
            $ref: '#/components/schemas/BestPost'
      required:
      - avoidedWords
      - bannedWords
      - bestPosts
      - brandId
      - editCount
      - habits
      - measuredPostCount
      - measuredStyle
      - sampleCount
      - styleNotes
      - updatedAt
    VoiceSample:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        sampleOrigin:
          enum:
          - paste
          - linkedin_export
          - channel
          type: string
          x-spec-enum-id: 8468909367cea09e
        publishedOn:
          type: string
          format: date
          nullable: true
      required:
      - id
      - publishedOn
      - sampleOrigin
      - text
    VoiceSampleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VoiceSample'
      required:
      - results
    WeekOverview:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        channelCount:
          type: integer
          description: Excludes the channels of paused brands.
        freeSlots:
          type: array
          items:
            $ref: '#/components/schemas/FreeSlot'
        unavailableDays:
          type: array
          items:
            $ref: '#/components/schemas/UnavailableDate'
        job:
          allOf:
          - $ref: '#/components/schemas/GenerationJob'
          nullable: true
      required:
      - channelCount
      - freeSlots
      - job
      - unavailableDays
      - weekStart
    WeekSelectionRequest:
      type: object
      properties:
        brandId:
          type: string
          format: uuid
          description: Without it, every brand.
        weekStart:
          type: string
          format: date
          description: Any date stands for the week that contains it.
      required:
      - weekStart
    Workspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        twoStepApproval:
          type: boolean
        whiteLabelColor:
          type: string
        whiteLabelLogoUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - id
      - name
      - twoStepApproval
      - whiteLabelColor
      - whiteLabelLogoUrl
    ErrorBody:
      type: object
      properties:
        code:
          type: string
          enum:
          - account_mismatch
          - already_approved
          - already_member
          - authorization_expired
          - authorization_failed
          - brand_paused
          - changes_pending
          - channel_not_connected
          - channel_unavailable
          - code_expired
          - code_incorrect
          - comment_closed
          - comment_required
          - competitor_exists
          - competitor_handle_invalid
          - competitor_limit_reached
          - competitor_not_found
          - consent_denied
          - consent_incomplete
          - design_approval_required
          - design_license_required
          - design_not_exportable
          - design_tool_not_connected
          - generation_interrupted
          - history_unavailable
          - home_city_required
          - idea_closed
          - idea_needs_channel
          - idea_needs_text
          - idea_not_splittable
          - idea_too_long
          - instagram_required
          - invalid_input
          - invalid_transition
          - link_not_valid
          - llm_invalid_output
          - llm_misconfigured
          - llm_refused
          - llm_unavailable
          - mail_unavailable
          - media_id_conflict
          - media_not_found
          - media_storage_full
          - media_too_large
          - mixed_brands
          - no_account_found
          - no_active_channel
          - no_free_slot
          - no_material
          - no_posting_day
          - not_an_image
          - not_authenticated
          - not_found
          - nothing_to_rewrite
          - nothing_to_undo
          - notion_not_connected
          - outcome_check_required
          - owner_membership
          - ownership_transfer_required
          - plan_expired
          - post_blocked
          - post_export_archive_damaged
          - post_export_column_missing
          - post_export_encoding
          - post_export_file_missing
          - post_export_row_malformed
          - post_export_too_large
          - post_published
          - post_publishing
          - provider_not_configured
          - provider_rejected
          - provider_unavailable
          - quick_post_already_sent
          - quick_post_blocked
          - rate_limited
          - reconnect_required
          - reply_has_placeholder
          - reply_in_progress
          - reply_outcome_unknown
          - reply_refused
          - reply_too_long
          - request_too_large
          - revision_conflict
          - revision_not_sent
          - rewrite_not_shorter
          - role_required
          - service_unavailable
          - slot_taken
          - source_account_mismatch
          - source_unreadable
          - term_too_short
          - text_card_empty
          - text_card_placeholder
          - text_card_unsupported_script
          - time_in_past
          - time_needs_confirmation
          - too_many_brands
          - too_many_channels
          - too_many_comments
          - too_many_members
          - too_many_pixels
          - too_many_sources
          - too_many_terms
          - unexpected
          - unknown_holiday_region
          - unknown_time_zone
          - unreadable_image
          - unreadable_video
          - unsupported_media
        message:
          type: string
        details:
          type: object
          additionalProperties: true
        fields:
          type: array
          items:
            type: object
            properties:
              field:
                type: string
              code:
                type: string
              message:
                type: string
            required:
            - field
            - code
            - message
      required:
      - code
      - message
      - details
      - fields
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
