import {baseApi as api} from './baseApi';
export const addTagTypes = [
  'account',
  'authorizations',
  'analytics',
  'posts',
  'auth',
  'me',
  'billing',
  'calendar',
  'options',
  'brands',
  'channels',
  'voice',
  'competitors',
  'designConnection',
  'designs',
  'media',
  'devices',
  'weeks',
  'health',
  'ideas',
  'inbox',
  'invitations',
  'masking',
  'members',
  'notifications',
  'notionExport',
  'reviews',
  'quickPostChecks',
  'reports',
  'reviewLinks',
  'clientReview',
  'sourceAuthorizations',
  'sourceProviders',
  'sources',
  'stats',
  'workspace',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({url: `/account`, method: 'DELETE'}),
        invalidatesTags: ['account'],
      }),
      createExportLink: build.mutation<
        CreateExportLinkApiResponse,
        CreateExportLinkApiArg
      >({
        query: () => ({url: `/account/exports`, method: 'POST'}),
        invalidatesTags: ['account'],
      }),
      downloadExport: build.query<
        DownloadExportApiResponse,
        DownloadExportApiArg
      >({
        query: queryArg => ({
          url: `/account/exports/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ['account'],
      }),
      startAnalyticsAuthorization: build.mutation<
        StartAnalyticsAuthorizationApiResponse,
        StartAnalyticsAuthorizationApiArg
      >({
        query: () => ({url: `/analytics-authorizations`, method: 'POST'}),
        invalidatesTags: ['authorizations'],
      }),
      listAnalyticsProperties: build.mutation<
        ListAnalyticsPropertiesApiResponse,
        ListAnalyticsPropertiesApiArg
      >({
        query: queryArg => ({
          url: `/analytics-authorizations/properties`,
          method: 'POST',
          body: queryArg.authorizationResultRequest,
        }),
        invalidatesTags: ['authorizations'],
      }),
      listAnalyticsConnections: build.query<
        ListAnalyticsConnectionsApiResponse,
        ListAnalyticsConnectionsApiArg
      >({
        query: () => ({url: `/analytics-connections`}),
        providesTags: ['analytics'],
      }),
      approvePosts: build.mutation<ApprovePostsApiResponse, ApprovePostsApiArg>(
        {
          query: queryArg => ({
            url: `/approvals`,
            method: 'POST',
            body: queryArg.revisionReferenceListRequest,
          }),
          invalidatesTags: ['posts'],
        },
      ),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({url: `/auth/sign-out`, method: 'POST'}),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.verificationRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getBillingStatus: build.query<
        GetBillingStatusApiResponse,
        GetBillingStatusApiArg
      >({
        query: () => ({url: `/billing`}),
        providesTags: ['me'],
      }),
      receiveBillingWebhook: build.mutation<
        ReceiveBillingWebhookApiResponse,
        ReceiveBillingWebhookApiArg
      >({
        query: queryArg => ({
          url: `/billing/webhook`,
          method: 'POST',
          body: queryArg.planChangeRequest,
        }),
        invalidatesTags: ['billing'],
      }),
      blockDay: build.mutation<BlockDayApiResponse, BlockDayApiArg>({
        query: queryArg => ({
          url: `/blocked-days`,
          method: 'POST',
          body: queryArg.newBlockedDayRequest,
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      unblockDay: build.mutation<UnblockDayApiResponse, UnblockDayApiArg>({
        query: queryArg => ({
          url: `/blocked-days/${encodeURIComponent(String(queryArg.blockedDayId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      getBrandOptions: build.query<
        GetBrandOptionsApiResponse,
        GetBrandOptionsApiArg
      >({
        query: () => ({url: `/brand-options`}),
        providesTags: ['options', 'me'],
      }),
      listBrands: build.query<ListBrandsApiResponse, ListBrandsApiArg>({
        query: () => ({url: `/brands`}),
        providesTags: ['brands'],
      }),
      createBrand: build.mutation<CreateBrandApiResponse, CreateBrandApiArg>({
        query: queryArg => ({
          url: `/brands`,
          method: 'POST',
          body: queryArg.newBrandRequest,
        }),
        invalidatesTags: ['brands'],
      }),
      updateBrand: build.mutation<UpdateBrandApiResponse, UpdateBrandApiArg>({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}`,
          method: 'PATCH',
          body: queryArg.patchedBrandSettingsRequest,
        }),
        invalidatesTags: ['brands', 'channels', 'posts'],
      }),
      connectAnalytics: build.mutation<
        ConnectAnalyticsApiResponse,
        ConnectAnalyticsApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/analytics-connection`,
          method: 'PUT',
          body: queryArg.analyticsChoiceRequest,
        }),
        invalidatesTags: ['analytics'],
      }),
      disconnectAnalytics: build.mutation<
        DisconnectAnalyticsApiResponse,
        DisconnectAnalyticsApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/analytics-connection`,
          method: 'DELETE',
        }),
        invalidatesTags: ['analytics'],
      }),
      getVoiceProfile: build.query<
        GetVoiceProfileApiResponse,
        GetVoiceProfileApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice`,
        }),
        providesTags: ['voice', 'posts'],
      }),
      updateVoiceProfile: build.mutation<
        UpdateVoiceProfileApiResponse,
        UpdateVoiceProfileApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice`,
          method: 'PATCH',
          body: queryArg.patchedVoiceSettingsRequest,
        }),
        invalidatesTags: ['voice'],
      }),
      resetLearnedEdits: build.mutation<
        ResetLearnedEditsApiResponse,
        ResetLearnedEditsApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/edits`,
          method: 'DELETE',
        }),
        invalidatesTags: ['voice'],
      }),
      importPostExport: build.mutation<
        ImportPostExportApiResponse,
        ImportPostExportApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/linkedin-export`,
          method: 'POST',
          body: queryArg.postExportRequest,
        }),
        invalidatesTags: ['voice'],
      }),
      listVoiceSamples: build.query<
        ListVoiceSamplesApiResponse,
        ListVoiceSamplesApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/samples`,
        }),
        providesTags: ['voice'],
      }),
      importPastedPosts: build.mutation<
        ImportPastedPostsApiResponse,
        ImportPastedPostsApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/samples`,
          method: 'POST',
          body: queryArg.pastedPostsRequest,
        }),
        invalidatesTags: ['voice'],
      }),
      deleteAllVoiceSamples: build.mutation<
        DeleteAllVoiceSamplesApiResponse,
        DeleteAllVoiceSamplesApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/samples`,
          method: 'DELETE',
        }),
        invalidatesTags: ['voice'],
      }),
      deleteVoiceSample: build.mutation<
        DeleteVoiceSampleApiResponse,
        DeleteVoiceSampleApiArg
      >({
        query: queryArg => ({
          url: `/brands/${encodeURIComponent(String(queryArg.brandId))}/voice/samples/${encodeURIComponent(String(queryArg.sampleId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['voice'],
      }),
      getCalendar: build.query<GetCalendarApiResponse, GetCalendarApiArg>({
        query: queryArg => ({
          url: `/calendar`,
          params: {
            brandId: queryArg.brandId,
            endDate: queryArg.endDate,
            startDate: queryArg.startDate,
          },
        }),
        providesTags: ['calendar', 'posts', 'brands', 'me'],
      }),
      startChannelAuthorization: build.mutation<
        StartChannelAuthorizationApiResponse,
        StartChannelAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/channel-authorizations`,
          method: 'POST',
          body: queryArg.channelAuthorizationRequest,
        }),
        invalidatesTags: ['authorizations'],
      }),
      listAuthorizedAccounts: build.mutation<
        ListAuthorizedAccountsApiResponse,
        ListAuthorizedAccountsApiArg
      >({
        query: queryArg => ({
          url: `/channel-authorizations/accounts`,
          method: 'POST',
          body: queryArg.authorizationResultRequest,
        }),
        invalidatesTags: ['authorizations'],
      }),
      listChannelConnections: build.query<
        ListChannelConnectionsApiResponse,
        ListChannelConnectionsApiArg
      >({
        query: () => ({url: `/channel-connections`}),
        providesTags: ['channels', 'brands', 'posts'],
      }),
      connectAccounts: build.mutation<
        ConnectAccountsApiResponse,
        ConnectAccountsApiArg
      >({
        query: queryArg => ({
          url: `/channel-connections`,
          method: 'POST',
          body: queryArg.accountChoiceRequest,
        }),
        invalidatesTags: ['channels'],
      }),
      listChannels: build.query<ListChannelsApiResponse, ListChannelsApiArg>({
        query: () => ({url: `/channels`}),
        providesTags: ['channels', 'brands'],
      }),
      createChannel: build.mutation<
        CreateChannelApiResponse,
        CreateChannelApiArg
      >({
        query: queryArg => ({
          url: `/channels`,
          method: 'POST',
          body: queryArg.newChannelRequest,
        }),
        invalidatesTags: ['channels'],
      }),
      removeChannel: build.mutation<
        RemoveChannelApiResponse,
        RemoveChannelApiArg
      >({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.channelId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['channels', 'posts'],
      }),
      disconnectChannel: build.mutation<
        DisconnectChannelApiResponse,
        DisconnectChannelApiArg
      >({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.channelId))}/connection`,
          method: 'DELETE',
        }),
        invalidatesTags: ['channels'],
      }),
      importChannelHistory: build.mutation<
        ImportChannelHistoryApiResponse,
        ImportChannelHistoryApiArg
      >({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.channelId))}/history-import`,
          method: 'POST',
        }),
        invalidatesTags: ['voice'],
      }),
      getTikTokCreator: build.query<
        GetTikTokCreatorApiResponse,
        GetTikTokCreatorApiArg
      >({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.channelId))}/tiktok-creator`,
        }),
        providesTags: ['channels'],
      }),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: queryArg => ({
          url: `/cities`,
          params: {
            text: queryArg.text,
          },
        }),
        providesTags: ['me'],
      }),
      listCompetitors: build.query<
        ListCompetitorsApiResponse,
        ListCompetitorsApiArg
      >({
        query: () => ({url: `/competitors`}),
        providesTags: ['competitors'],
      }),
      addCompetitor: build.mutation<
        AddCompetitorApiResponse,
        AddCompetitorApiArg
      >({
        query: queryArg => ({
          url: `/competitors`,
          method: 'POST',
          body: queryArg.newCompetitorRequest,
        }),
        invalidatesTags: ['competitors'],
      }),
      removeCompetitor: build.mutation<
        RemoveCompetitorApiResponse,
        RemoveCompetitorApiArg
      >({
        query: queryArg => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['competitors'],
      }),
      getDesignConnection: build.query<
        GetDesignConnectionApiResponse,
        GetDesignConnectionApiArg
      >({
        query: () => ({url: `/design-connection`}),
        providesTags: ['designConnection'],
      }),
      connectDesignTool: build.mutation<
        ConnectDesignToolApiResponse,
        ConnectDesignToolApiArg
      >({
        query: queryArg => ({
          url: `/design-connection`,
          method: 'POST',
          body: queryArg.authorizationResultRequest,
        }),
        invalidatesTags: ['designConnection', 'designs'],
      }),
      disconnectDesignTool: build.mutation<
        DisconnectDesignToolApiResponse,
        DisconnectDesignToolApiArg
      >({
        query: () => ({url: `/design-connection`, method: 'DELETE'}),
        invalidatesTags: ['designConnection'],
      }),
      startDesignAuthorization: build.mutation<
        StartDesignAuthorizationApiResponse,
        StartDesignAuthorizationApiArg
      >({
        query: () => ({
          url: `/design-connection/authorization`,
          method: 'POST',
        }),
        invalidatesTags: ['authorizations'],
      }),
      startDesignExport: build.mutation<
        StartDesignExportApiResponse,
        StartDesignExportApiArg
      >({
        query: queryArg => ({
          url: `/design-exports`,
          method: 'POST',
          body: queryArg.designPageRequest,
        }),
        invalidatesTags: ['media'],
      }),
      importDesignExport: build.mutation<
        ImportDesignExportApiResponse,
        ImportDesignExportApiArg
      >({
        query: queryArg => ({
          url: `/design-exports/${encodeURIComponent(String(queryArg.exportId))}/import`,
          method: 'POST',
        }),
        invalidatesTags: ['media'],
      }),
      listDesigns: build.query<ListDesignsApiResponse, ListDesignsApiArg>({
        query: queryArg => ({
          url: `/designs`,
          params: {
            cursor: queryArg.cursor,
            query: queryArg.query,
          },
        }),
        providesTags: ['designs'],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: queryArg => ({
          url: `/devices`,
          method: 'POST',
          body: queryArg.deviceRequest,
        }),
        invalidatesTags: ['devices'],
      }),
      listFreeSlots: build.query<ListFreeSlotsApiResponse, ListFreeSlotsApiArg>(
        {
          query: queryArg => ({
            url: `/free-slots`,
            params: {
              channelId: queryArg.channelId,
              count: queryArg.count,
            },
          }),
          providesTags: ['posts', 'brands', 'calendar'],
        },
      ),
      getGenerationJob: build.query<
        GetGenerationJobApiResponse,
        GetGenerationJobApiArg
      >({
        query: queryArg => ({
          url: `/generation-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['weeks'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({url: `/health`}),
        providesTags: ['health'],
      }),
      listHolidayRegions: build.query<
        ListHolidayRegionsApiResponse,
        ListHolidayRegionsApiArg
      >({
        query: queryArg => ({
          url: `/holiday-countries/${encodeURIComponent(String(queryArg.country))}/regions`,
        }),
        providesTags: ['options'],
      }),
      listIdeas: build.query<ListIdeasApiResponse, ListIdeasApiArg>({
        query: queryArg => ({
          url: `/ideas`,
          params: {
            brandId: queryArg.brandId,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['ideas', 'posts', 'channels', 'brands'],
      }),
      createIdea: build.mutation<CreateIdeaApiResponse, CreateIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas`,
          method: 'POST',
          body: queryArg.newIdeaRequest,
        }),
        invalidatesTags: ['ideas'],
      }),
      getIdea: build.query<GetIdeaApiResponse, GetIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}`,
        }),
        providesTags: ['ideas'],
      }),
      acceptIdea: build.mutation<AcceptIdeaApiResponse, AcceptIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/accept`,
          method: 'POST',
          body: queryArg.ideaDestinationRequest,
        }),
        invalidatesTags: ['ideas', 'posts'],
      }),
      assignIdea: build.mutation<AssignIdeaApiResponse, AssignIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/assignment`,
          method: 'PUT',
          body: queryArg.ideaAssignmentRequest,
        }),
        invalidatesTags: ['ideas'],
      }),
      dismissIdea: build.mutation<DismissIdeaApiResponse, DismissIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/dismissal`,
          method: 'PUT',
        }),
        invalidatesTags: ['ideas'],
      }),
      restoreIdea: build.mutation<RestoreIdeaApiResponse, RestoreIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/dismissal`,
          method: 'DELETE',
        }),
        invalidatesTags: ['ideas'],
      }),
      splitIdea: build.mutation<SplitIdeaApiResponse, SplitIdeaApiArg>({
        query: queryArg => ({
          url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/split`,
          method: 'POST',
          body: queryArg.ideaDestinationRequest,
        }),
        invalidatesTags: ['ideas', 'posts'],
      }),
      editIdeaText: build.mutation<EditIdeaTextApiResponse, EditIdeaTextApiArg>(
        {
          query: queryArg => ({
            url: `/ideas/${encodeURIComponent(String(queryArg.ideaId))}/text`,
            method: 'PUT',
            body: queryArg.ideaTextRequest,
          }),
          invalidatesTags: ['ideas'],
        },
      ),
      listInboxComments: build.query<
        ListInboxCommentsApiResponse,
        ListInboxCommentsApiArg
      >({
        query: queryArg => ({
          url: `/inbox`,
          params: {
            beforeId: queryArg.beforeId,
            beforeTime: queryArg.beforeTime,
            brandId: queryArg.brandId,
            channelId: queryArg.channelId,
            status: queryArg.status,
          },
        }),
        providesTags: ['inbox', 'channels'],
      }),
      dismissInboxComment: build.mutation<
        DismissInboxCommentApiResponse,
        DismissInboxCommentApiArg
      >({
        query: queryArg => ({
          url: `/inbox/${encodeURIComponent(String(queryArg.commentId))}/dismissal`,
          method: 'PUT',
        }),
        invalidatesTags: ['inbox'],
      }),
      restoreInboxComment: build.mutation<
        RestoreInboxCommentApiResponse,
        RestoreInboxCommentApiArg
      >({
        query: queryArg => ({
          url: `/inbox/${encodeURIComponent(String(queryArg.commentId))}/dismissal`,
          method: 'DELETE',
        }),
        invalidatesTags: ['inbox'],
      }),
      saveReplyDraft: build.mutation<
        SaveReplyDraftApiResponse,
        SaveReplyDraftApiArg
      >({
        query: queryArg => ({
          url: `/inbox/${encodeURIComponent(String(queryArg.commentId))}/draft`,
          method: 'PUT',
          body: queryArg.replyDraftRequest,
        }),
        invalidatesTags: ['inbox'],
      }),
      sendReply: build.mutation<SendReplyApiResponse, SendReplyApiArg>({
        query: queryArg => ({
          url: `/inbox/${encodeURIComponent(String(queryArg.commentId))}/reply`,
          method: 'POST',
          body: queryArg.replyRequest,
        }),
        invalidatesTags: ['inbox'],
      }),
      suggestReply: build.mutation<SuggestReplyApiResponse, SuggestReplyApiArg>(
        {
          query: queryArg => ({
            url: `/inbox/${encodeURIComponent(String(queryArg.commentId))}/suggestion`,
            method: 'POST',
          }),
          invalidatesTags: ['inbox'],
        },
      ),
      getInboxSummary: build.query<
        GetInboxSummaryApiResponse,
        GetInboxSummaryApiArg
      >({
        query: queryArg => ({
          url: `/inbox/summary`,
          params: {
            brandId: queryArg.brandId,
          },
        }),
        providesTags: ['inbox', 'channels'],
      }),
      listInvitations: build.query<
        ListInvitationsApiResponse,
        ListInvitationsApiArg
      >({
        query: () => ({url: `/invitations`}),
        providesTags: ['invitations'],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>(
        {
          query: queryArg => ({
            url: `/invitations`,
            method: 'POST',
            body: queryArg.newInvitationRequest,
          }),
          invalidatesTags: ['invitations'],
        },
      ),
      cancelInvitation: build.mutation<
        CancelInvitationApiResponse,
        CancelInvitationApiArg
      >({
        query: queryArg => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invitations'],
      }),
      getLocationSettings: build.query<
        GetLocationSettingsApiResponse,
        GetLocationSettingsApiArg
      >({
        query: () => ({url: `/locations`}),
        providesTags: ['calendar', 'me'],
      }),
      addStay: build.mutation<AddStayApiResponse, AddStayApiArg>({
        query: queryArg => ({
          url: `/locations`,
          method: 'POST',
          body: queryArg.newStayRequest,
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      deleteLocation: build.mutation<
        DeleteLocationApiResponse,
        DeleteLocationApiArg
      >({
        query: queryArg => ({
          url: `/locations/${encodeURIComponent(String(queryArg.locationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      reportDeviceReading: build.mutation<
        ReportDeviceReadingApiResponse,
        ReportDeviceReadingApiArg
      >({
        query: queryArg => ({
          url: `/locations/device`,
          method: 'PUT',
          body: queryArg.deviceReadingRequest,
        }),
        invalidatesTags: ['calendar'],
      }),
      deleteDeviceReading: build.mutation<
        DeleteDeviceReadingApiResponse,
        DeleteDeviceReadingApiArg
      >({
        query: () => ({url: `/locations/device`, method: 'DELETE'}),
        invalidatesTags: ['calendar', 'posts'],
      }),
      setHomeCity: build.mutation<SetHomeCityApiResponse, SetHomeCityApiArg>({
        query: queryArg => ({
          url: `/locations/home`,
          method: 'PUT',
          body: queryArg.homeCityRequest,
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      rejectPlace: build.mutation<RejectPlaceApiResponse, RejectPlaceApiArg>({
        query: queryArg => ({
          url: `/locations/rejections`,
          method: 'POST',
          body: queryArg.rejectionRequest,
        }),
        invalidatesTags: ['calendar', 'posts'],
      }),
      previewMasking: build.mutation<
        PreviewMaskingApiResponse,
        PreviewMaskingApiArg
      >({
        query: queryArg => ({
          url: `/masking/preview`,
          method: 'POST',
          body: queryArg.maskingPreviewInputRequest,
        }),
        invalidatesTags: ['masking'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({url: `/me`}),
        providesTags: ['me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.patchedProfileRequest,
        }),
        invalidatesTags: ['me'],
      }),
      listReceivedInvitations: build.query<
        ListReceivedInvitationsApiResponse,
        ListReceivedInvitationsApiArg
      >({
        query: () => ({url: `/me/invitations`}),
        providesTags: ['invitations'],
      }),
      declineInvitation: build.mutation<
        DeclineInvitationApiResponse,
        DeclineInvitationApiArg
      >({
        query: queryArg => ({
          url: `/me/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invitations'],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: queryArg => ({
          url: `/me/invitations/${encodeURIComponent(String(queryArg.invitationId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['invitations', 'me'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: queryArg => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.mediaUploadRequest,
        }),
        invalidatesTags: ['media'],
      }),
      getMediaLimits: build.query<
        GetMediaLimitsApiResponse,
        GetMediaLimitsApiArg
      >({
        query: () => ({url: `/media-limits`}),
        providesTags: ['options'],
      }),
      describeImage: build.mutation<
        DescribeImageApiResponse,
        DescribeImageApiArg
      >({
        query: queryArg => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/alt-text`,
          method: 'POST',
          body: queryArg.altTextRequest,
        }),
        invalidatesTags: ['media'],
      }),
      getFramingOptions: build.query<
        GetFramingOptionsApiResponse,
        GetFramingOptionsApiArg
      >({
        query: queryArg => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/framing`,
        }),
        providesTags: ['options'],
      }),
      frameImage: build.mutation<FrameImageApiResponse, FrameImageApiArg>({
        query: queryArg => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/framing`,
          method: 'POST',
          body: queryArg.framingRequest,
        }),
        invalidatesTags: ['media'],
      }),
      createTextCard: build.mutation<
        CreateTextCardApiResponse,
        CreateTextCardApiArg
      >({
        query: queryArg => ({
          url: `/media/text-cards`,
          method: 'POST',
          body: queryArg.textCardRequest,
        }),
        invalidatesTags: ['media'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: () => ({url: `/members`}),
        providesTags: ['members'],
      }),
      changeMemberRole: build.mutation<
        ChangeMemberRoleApiResponse,
        ChangeMemberRoleApiArg
      >({
        query: queryArg => ({
          url: `/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
          body: queryArg.memberRoleRequest,
        }),
        invalidatesTags: ['members', 'invitations', 'me'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>(
        {
          query: queryArg => ({
            url: `/members/${encodeURIComponent(String(queryArg.userId))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['members', 'invitations', 'me'],
        },
      ),
      listNetworkLimits: build.query<
        ListNetworkLimitsApiResponse,
        ListNetworkLimitsApiArg
      >({
        query: () => ({url: `/network-limits`}),
        providesTags: ['options'],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            createdAfter: queryArg.createdAfter,
          },
        }),
        providesTags: ['notifications'],
      }),
      getNotionExport: build.query<
        GetNotionExportApiResponse,
        GetNotionExportApiArg
      >({
        query: () => ({url: `/notion-export`}),
        providesTags: ['notionExport'],
      }),
      connectNotionExport: build.mutation<
        ConnectNotionExportApiResponse,
        ConnectNotionExportApiArg
      >({
        query: queryArg => ({
          url: `/notion-export`,
          method: 'PUT',
          body: queryArg.notionPageChoiceRequest,
        }),
        invalidatesTags: ['notionExport'],
      }),
      disconnectNotionExport: build.mutation<
        DisconnectNotionExportApiResponse,
        DisconnectNotionExportApiArg
      >({
        query: () => ({url: `/notion-export`, method: 'DELETE'}),
        invalidatesTags: ['notionExport'],
      }),
      startNotionExportAuthorization: build.mutation<
        StartNotionExportAuthorizationApiResponse,
        StartNotionExportAuthorizationApiArg
      >({
        query: () => ({url: `/notion-export/authorization`, method: 'POST'}),
        invalidatesTags: ['authorizations'],
      }),
      listNotionPages: build.mutation<
        ListNotionPagesApiResponse,
        ListNotionPagesApiArg
      >({
        query: queryArg => ({
          url: `/notion-export/pages`,
          method: 'POST',
          body: queryArg.authorizationResultRequest,
        }),
        invalidatesTags: ['authorizations'],
      }),
      runNotionExport: build.mutation<
        RunNotionExportApiResponse,
        RunNotionExportApiArg
      >({
        query: () => ({url: `/notion-export/runs`, method: 'POST'}),
        invalidatesTags: ['notionExport'],
      }),
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: queryArg => ({
          url: `/posts`,
          params: {
            endDate: queryArg.endDate,
            startDate: queryArg.startDate,
          },
        }),
        providesTags: ['posts', 'brands'],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: queryArg => ({
          url: `/posts`,
          method: 'POST',
          body: queryArg.newPostRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ['posts', 'brands', 'channels'],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['posts'],
      }),
      approvePost: build.mutation<ApprovePostApiResponse, ApprovePostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/approve`,
          method: 'POST',
          body: queryArg.reviewedRevisionRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      dismissCityFlags: build.mutation<
        DismissCityFlagsApiResponse,
        DismissCityFlagsApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/city-flags`,
          method: 'DELETE',
        }),
        invalidatesTags: ['calendar'],
      }),
      addReviewComment: build.mutation<
        AddReviewCommentApiResponse,
        AddReviewCommentApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
          method: 'POST',
          body: queryArg.newReviewCommentRequest,
        }),
        invalidatesTags: ['reviews'],
      }),
      dismissPostMaterial: build.mutation<
        DismissPostMaterialApiResponse,
        DismissPostMaterialApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/dismiss-material`,
          method: 'POST',
        }),
        invalidatesTags: ['weeks', 'posts', 'ideas'],
      }),
      duplicatePost: build.mutation<
        DuplicatePostApiResponse,
        DuplicatePostApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/duplicate`,
          method: 'POST',
          body: queryArg.duplicateRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      getPostHistory: build.query<
        GetPostHistoryApiResponse,
        GetPostHistoryApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/history`,
        }),
        providesTags: ['reviews', 'posts'],
      }),
      markPostPublished: build.mutation<
        MarkPostPublishedApiResponse,
        MarkPostPublishedApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/mark-published`,
          method: 'POST',
          body: queryArg.manualPublicationRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      chooseOpeningLine: build.mutation<
        ChooseOpeningLineApiResponse,
        ChooseOpeningLineApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/opening-line`,
          method: 'PUT',
          body: queryArg.openingLineChoiceRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      revertPostMove: build.mutation<
        RevertPostMoveApiResponse,
        RevertPostMoveApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/post-anyway`,
          method: 'POST',
        }),
        invalidatesTags: ['posts'],
      }),
      listPromptRecords: build.query<
        ListPromptRecordsApiResponse,
        ListPromptRecordsApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/prompt-records`,
        }),
        providesTags: ['posts'],
      }),
      getPublication: build.query<
        GetPublicationApiResponse,
        GetPublicationApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/publication`,
        }),
        providesTags: ['posts', 'channels', 'brands'],
      }),
      replacePlaceholder: build.mutation<
        ReplacePlaceholderApiResponse,
        ReplacePlaceholderApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/replace-placeholder`,
          method: 'POST',
          body: queryArg.placeholderReplacementRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      requestChanges: build.mutation<
        RequestChangesApiResponse,
        RequestChangesApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/request-changes`,
          method: 'POST',
          body: queryArg.changeRequestRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      retryPost: build.mutation<RetryPostApiResponse, RetryPostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/retry`,
          method: 'POST',
          body: queryArg.postRetryRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      savePostRevision: build.mutation<
        SavePostRevisionApiResponse,
        SavePostRevisionApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/revisions`,
          method: 'POST',
          body: queryArg.postChangesRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      rewritePost: build.mutation<RewritePostApiResponse, RewritePostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/rewrite`,
          method: 'POST',
          body: queryArg.rewriteRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      movePostToSlot: build.mutation<
        MovePostToSlotApiResponse,
        MovePostToSlotApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/slot`,
          method: 'PUT',
          body: queryArg.postSlotRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      submitPost: build.mutation<SubmitPostApiResponse, SubmitPostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/submit`,
          method: 'POST',
          body: queryArg.reviewedRevisionRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      attachTextCard: build.mutation<
        AttachTextCardApiResponse,
        AttachTextCardApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/text-card`,
          method: 'POST',
          body: queryArg.postTextCardRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      setPostTime: build.mutation<SetPostTimeApiResponse, SetPostTimeApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/time`,
          method: 'PUT',
          body: queryArg.postTimeRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      undoPostRevision: build.mutation<
        UndoPostRevisionApiResponse,
        UndoPostRevisionApiArg
      >({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/undo`,
          method: 'POST',
          body: queryArg.baseRevisionRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      withdrawPost: build.mutation<WithdrawPostApiResponse, WithdrawPostApiArg>(
        {
          query: queryArg => ({
            url: `/posts/${encodeURIComponent(String(queryArg.postId))}/withdraw`,
            method: 'POST',
            body: queryArg.reviewedRevisionRequest,
          }),
          invalidatesTags: ['posts'],
        },
      ),
      sendQuickPost: build.mutation<
        SendQuickPostApiResponse,
        SendQuickPostApiArg
      >({
        query: queryArg => ({
          url: `/quick-posts`,
          method: 'POST',
          body: queryArg.quickPostRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      checkQuickPost: build.mutation<
        CheckQuickPostApiResponse,
        CheckQuickPostApiArg
      >({
        query: queryArg => ({
          url: `/quick-posts/check`,
          method: 'POST',
          body: queryArg.quickPostContentRequest,
        }),
        invalidatesTags: ['quickPostChecks'],
      }),
      downloadReport: build.query<
        DownloadReportApiResponse,
        DownloadReportApiArg
      >({
        query: queryArg => ({
          url: `/report-files/${encodeURIComponent(String(queryArg.reportId))}`,
        }),
        providesTags: ['reports'],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: () => ({url: `/reports`}),
        providesTags: ['reports'],
      }),
      listMonthReports: build.query<
        ListMonthReportsApiResponse,
        ListMonthReportsApiArg
      >({
        query: queryArg => ({
          url: `/reports/${encodeURIComponent(String(queryArg.month))}`,
        }),
        providesTags: ['reports'],
      }),
      buildReports: build.mutation<BuildReportsApiResponse, BuildReportsApiArg>(
        {
          query: queryArg => ({
            url: `/reports/${encodeURIComponent(String(queryArg.month))}`,
            method: 'POST',
          }),
          invalidatesTags: ['reports'],
        },
      ),
      listReviewLinks: build.query<
        ListReviewLinksApiResponse,
        ListReviewLinksApiArg
      >({
        query: () => ({url: `/review-links`}),
        providesTags: ['reviewLinks', 'posts'],
      }),
      createReviewLink: build.mutation<
        CreateReviewLinkApiResponse,
        CreateReviewLinkApiArg
      >({
        query: queryArg => ({
          url: `/review-links`,
          method: 'POST',
          body: queryArg.revisionReferenceListRequest,
        }),
        invalidatesTags: ['reviewLinks', 'posts'],
      }),
      revokeReviewLink: build.mutation<
        RevokeReviewLinkApiResponse,
        RevokeReviewLinkApiArg
      >({
        query: queryArg => ({
          url: `/review-links/${encodeURIComponent(String(queryArg.linkId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['reviewLinks', 'posts'],
      }),
      getReviewQueue: build.query<
        GetReviewQueueApiResponse,
        GetReviewQueueApiArg
      >({
        query: queryArg => ({
          url: `/review-queue`,
          params: {
            brandId: queryArg.brandId,
            weekStart: queryArg.weekStart,
          },
        }),
        providesTags: ['posts'],
      }),
      getClientReview: build.query<
        GetClientReviewApiResponse,
        GetClientReviewApiArg
      >({
        query: queryArg => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ['clientReview'],
      }),
      approveAsClient: build.mutation<
        ApproveAsClientApiResponse,
        ApproveAsClientApiArg
      >({
        query: queryArg => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.token))}/approve`,
          method: 'POST',
          body: queryArg.clientApprovalRequest,
        }),
        invalidatesTags: ['clientReview'],
      }),
      approveAllAsClient: build.mutation<
        ApproveAllAsClientApiResponse,
        ApproveAllAsClientApiArg
      >({
        query: queryArg => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.token))}/approve-all`,
          method: 'POST',
          body: queryArg.clientBatchApprovalRequest,
        }),
        invalidatesTags: ['clientReview'],
      }),
      commentAsClient: build.mutation<
        CommentAsClientApiResponse,
        CommentAsClientApiArg
      >({
        query: queryArg => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.token))}/comment`,
          method: 'POST',
          body: queryArg.newClientCommentRequest,
        }),
        invalidatesTags: ['clientReview'],
      }),
      requestChangesAsClient: build.mutation<
        RequestChangesAsClientApiResponse,
        RequestChangesAsClientApiArg
      >({
        query: queryArg => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.token))}/request-changes`,
          method: 'POST',
          body: queryArg.clientChangeRequestRequest,
        }),
        invalidatesTags: ['clientReview'],
      }),
      listSensitiveTerms: build.query<
        ListSensitiveTermsApiResponse,
        ListSensitiveTermsApiArg
      >({
        query: () => ({url: `/sensitive-terms`}),
        providesTags: ['masking'],
      }),
      addSensitiveTerm: build.mutation<
        AddSensitiveTermApiResponse,
        AddSensitiveTermApiArg
      >({
        query: queryArg => ({
          url: `/sensitive-terms`,
          method: 'POST',
          body: queryArg.newSensitiveTermRequest,
        }),
        invalidatesTags: ['masking'],
      }),
      removeSensitiveTerm: build.mutation<
        RemoveSensitiveTermApiResponse,
        RemoveSensitiveTermApiArg
      >({
        query: queryArg => ({
          url: `/sensitive-terms/${encodeURIComponent(String(queryArg.termId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['masking'],
      }),
      startSourceAuthorization: build.mutation<
        StartSourceAuthorizationApiResponse,
        StartSourceAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/source-authorizations`,
          method: 'POST',
          body: queryArg.sourceAuthorizationRequest,
        }),
        invalidatesTags: ['sourceAuthorizations'],
      }),
      listSourceProviders: build.query<
        ListSourceProvidersApiResponse,
        ListSourceProvidersApiArg
      >({
        query: () => ({url: `/source-providers`}),
        providesTags: ['sourceProviders'],
      }),
      listSources: build.query<ListSourcesApiResponse, ListSourcesApiArg>({
        query: () => ({url: `/sources`}),
        providesTags: ['sources'],
      }),
      connectSource: build.mutation<
        ConnectSourceApiResponse,
        ConnectSourceApiArg
      >({
        query: queryArg => ({
          url: `/sources`,
          method: 'POST',
          body: queryArg.newSourceRequest,
        }),
        invalidatesTags: ['sources'],
      }),
      disconnectSource: build.mutation<
        DisconnectSourceApiResponse,
        DisconnectSourceApiArg
      >({
        query: queryArg => ({
          url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['sources'],
      }),
      assignSourceBrands: build.mutation<
        AssignSourceBrandsApiResponse,
        AssignSourceBrandsApiArg
      >({
        query: queryArg => ({
          url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}/brands`,
          method: 'PUT',
          body: queryArg.sourceBrandsRequest,
        }),
        invalidatesTags: ['sources'],
      }),
      reconnectSource: build.mutation<
        ReconnectSourceApiResponse,
        ReconnectSourceApiArg
      >({
        query: queryArg => ({
          url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}/credential`,
          method: 'PUT',
          body: queryArg.sourceCredentialRequest,
        }),
        invalidatesTags: ['sources'],
      }),
      getSourceDetails: build.query<
        GetSourceDetailsApiResponse,
        GetSourceDetailsApiArg
      >({
        query: queryArg => ({
          url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}/details`,
        }),
        providesTags: ['sources'],
      }),
      syncSource: build.mutation<SyncSourceApiResponse, SyncSourceApiArg>({
        query: queryArg => ({
          url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}/sync`,
          method: 'POST',
        }),
        invalidatesTags: ['sources'],
      }),
      getStats: build.query<GetStatsApiResponse, GetStatsApiArg>({
        query: queryArg => ({
          url: `/stats`,
          params: {
            brandId: queryArg.brandId,
            channelId: queryArg.channelId,
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ['stats', 'channels', 'analytics'],
      }),
      listPostResults: build.query<
        ListPostResultsApiResponse,
        ListPostResultsApiArg
      >({
        query: queryArg => ({
          url: `/stats/posts`,
          params: {
            brandId: queryArg.brandId,
            channelId: queryArg.channelId,
            dayCount: queryArg.dayCount,
            offset: queryArg.offset,
            ordering: queryArg.ordering,
          },
        }),
        providesTags: ['stats', 'channels', 'analytics'],
      }),
      submitPosts: build.mutation<SubmitPostsApiResponse, SubmitPostsApiArg>({
        query: queryArg => ({
          url: `/submissions`,
          method: 'POST',
          body: queryArg.revisionReferenceListRequest,
        }),
        invalidatesTags: ['posts'],
      }),
      getTravelNotices: build.query<
        GetTravelNoticesApiResponse,
        GetTravelNoticesApiArg
      >({
        query: () => ({url: `/travel-notices`}),
        providesTags: ['calendar', 'posts', 'me'],
      }),
      listUpcomingPosts: build.query<
        ListUpcomingPostsApiResponse,
        ListUpcomingPostsApiArg
      >({
        query: () => ({url: `/upcoming-posts`}),
        providesTags: ['posts', 'brands'],
      }),
      generateWeek: build.mutation<GenerateWeekApiResponse, GenerateWeekApiArg>(
        {
          query: queryArg => ({
            url: `/weeks/generate`,
            method: 'POST',
            body: queryArg.weekSelectionRequest,
          }),
          invalidatesTags: ['weeks', 'posts'],
        },
      ),
      getOpeningWeek: build.query<
        GetOpeningWeekApiResponse,
        GetOpeningWeekApiArg
      >({
        query: queryArg => ({
          url: `/weeks/opening`,
          params: {
            brandId: queryArg.brandId,
          },
        }),
        providesTags: ['brands', 'channels'],
      }),
      getWeekOverview: build.query<
        GetWeekOverviewApiResponse,
        GetWeekOverviewApiArg
      >({
        query: queryArg => ({
          url: `/weeks/overview`,
          params: {
            brandId: queryArg.brandId,
            weekStart: queryArg.weekStart,
          },
        }),
        providesTags: ['weeks', 'posts', 'brands', 'channels', 'calendar'],
      }),
      getWorkspace: build.query<GetWorkspaceApiResponse, GetWorkspaceApiArg>({
        query: () => ({url: `/workspace`}),
        providesTags: ['workspace'],
      }),
      updateWorkspace: build.mutation<
        UpdateWorkspaceApiResponse,
        UpdateWorkspaceApiArg
      >({
        query: queryArg => ({
          url: `/workspace`,
          method: 'PATCH',
          body: queryArg.patchedWorkspaceSettingsRequest,
        }),
        invalidatesTags: ['workspace', 'me', 'posts'],
      }),
      uploadLogo: build.mutation<UploadLogoApiResponse, UploadLogoApiArg>({
        query: queryArg => ({
          url: `/workspace/logo`,
          method: 'POST',
          body: queryArg.logoUploadRequest,
        }),
        invalidatesTags: ['workspace'],
      }),
      removeLogo: build.mutation<RemoveLogoApiResponse, RemoveLogoApiArg>({
        query: () => ({url: `/workspace/logo`, method: 'DELETE'}),
        invalidatesTags: ['workspace'],
      }),
      transferOwnership: build.mutation<
        TransferOwnershipApiResponse,
        TransferOwnershipApiArg
      >({
        query: queryArg => ({
          url: `/workspace/owner`,
          method: 'PUT',
          body: queryArg.ownershipTransferRequest,
        }),
        invalidatesTags: ['members', 'me'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as api};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type CreateExportLinkApiResponse = /** status 200  */ ExportLink;
export type CreateExportLinkApiArg = void;
export type DownloadExportApiResponse = /** status 200  */ {
  [key: string]: unknown;
};
export type DownloadExportApiArg = {
  token: string;
};
export type StartAnalyticsAuthorizationApiResponse =
  /** status 200  */ AuthorizationUrl;
export type StartAnalyticsAuthorizationApiArg = void;
export type ListAnalyticsPropertiesApiResponse =
  /** status 200  */ AnalyticsPropertyList;
export type ListAnalyticsPropertiesApiArg = {
  authorizationResultRequest: AuthorizationResultRequest;
};
export type ListAnalyticsConnectionsApiResponse =
  /** status 200  */ AnalyticsConnectionList;
export type ListAnalyticsConnectionsApiArg = void;
export type ApprovePostsApiResponse = /** status 200  */ ReviewBatch;
export type ApprovePostsApiArg = {
  revisionReferenceListRequest: RevisionReferenceListRequest;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type RefreshTokensApiResponse = /** status 200  */ TokenPair;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyCodeApiResponse = /** status 200  */ TokenPair;
export type VerifyCodeApiArg = {
  verificationRequest: VerificationRequest;
};
export type GetBillingStatusApiResponse = /** status 200  */ BillingStatus;
export type GetBillingStatusApiArg = void;
export type ReceiveBillingWebhookApiResponse = unknown;
export type ReceiveBillingWebhookApiArg = {
  planChangeRequest: PlanChangeRequest;
};
export type BlockDayApiResponse = /** status 201  */ MovedPostCount;
export type BlockDayApiArg = {
  newBlockedDayRequest: NewBlockedDayRequest;
};
export type UnblockDayApiResponse = unknown;
export type UnblockDayApiArg = {
  blockedDayId: string;
};
export type GetBrandOptionsApiResponse = /** status 200  */ BrandOptions;
export type GetBrandOptionsApiArg = void;
export type ListBrandsApiResponse = /** status 200  */ BrandList;
export type ListBrandsApiArg = void;
export type CreateBrandApiResponse = /** status 201  */ Brand;
export type CreateBrandApiArg = {
  newBrandRequest: NewBrandRequest;
};
export type UpdateBrandApiResponse = /** status 200  */ Brand;
export type UpdateBrandApiArg = {
  brandId: string;
  patchedBrandSettingsRequest: PatchedBrandSettingsRequest;
};
export type ConnectAnalyticsApiResponse = unknown;
export type ConnectAnalyticsApiArg = {
  brandId: string;
  analyticsChoiceRequest: AnalyticsChoiceRequest;
};
export type DisconnectAnalyticsApiResponse = unknown;
export type DisconnectAnalyticsApiArg = {
  brandId: string;
};
export type GetVoiceProfileApiResponse = /** status 200  */ VoiceProfile;
export type GetVoiceProfileApiArg = {
  brandId: string;
};
export type UpdateVoiceProfileApiResponse = /** status 200  */ VoiceProfile;
export type UpdateVoiceProfileApiArg = {
  brandId: string;
  patchedVoiceSettingsRequest: PatchedVoiceSettingsRequest;
};
export type ResetLearnedEditsApiResponse = unknown;
export type ResetLearnedEditsApiArg = {
  brandId: string;
};
export type ImportPostExportApiResponse = /** status 200  */ VoiceImportResult;
export type ImportPostExportApiArg = {
  brandId: string;
  postExportRequest: PostExportRequest;
};
export type ListVoiceSamplesApiResponse = /** status 200  */ VoiceSampleList;
export type ListVoiceSamplesApiArg = {
  brandId: string;
};
export type ImportPastedPostsApiResponse = /** status 200  */ VoiceImportResult;
export type ImportPastedPostsApiArg = {
  brandId: string;
  pastedPostsRequest: PastedPostsRequest;
};
export type DeleteAllVoiceSamplesApiResponse = unknown;
export type DeleteAllVoiceSamplesApiArg = {
  brandId: string;
};
export type DeleteVoiceSampleApiResponse = unknown;
export type DeleteVoiceSampleApiArg = {
  brandId: string;
  sampleId: string;
};
export type GetCalendarApiResponse = /** status 200  */ CalendarPeriod;
export type GetCalendarApiArg = {
  brandId?: string;
  /** Inclusive, in each brand's time zone. */
  endDate: string;
  /** Inclusive, in each brand's time zone. */
  startDate: string;
};
export type StartChannelAuthorizationApiResponse =
  /** status 200  */ AuthorizationUrl;
export type StartChannelAuthorizationApiArg = {
  channelAuthorizationRequest: ChannelAuthorizationRequest;
};
export type ListAuthorizedAccountsApiResponse =
  /** status 200  */ AuthorizedAccountList;
export type ListAuthorizedAccountsApiArg = {
  authorizationResultRequest: AuthorizationResultRequest;
};
export type ListChannelConnectionsApiResponse =
  /** status 200  */ ChannelConnectionList;
export type ListChannelConnectionsApiArg = void;
export type ConnectAccountsApiResponse = /** status 201  */ ChannelList;
export type ConnectAccountsApiArg = {
  accountChoiceRequest: AccountChoiceRequest;
};
export type ListChannelsApiResponse = /** status 200  */ ChannelList;
export type ListChannelsApiArg = void;
export type CreateChannelApiResponse = /** status 201  */ Channel;
export type CreateChannelApiArg = {
  newChannelRequest: NewChannelRequest;
};
export type RemoveChannelApiResponse = unknown;
export type RemoveChannelApiArg = {
  channelId: string;
};
export type DisconnectChannelApiResponse = unknown;
export type DisconnectChannelApiArg = {
  channelId: string;
};
export type ImportChannelHistoryApiResponse =
  /** status 200  */ VoiceImportResult;
export type ImportChannelHistoryApiArg = {
  channelId: string;
};
export type GetTikTokCreatorApiResponse = /** status 200  */ TikTokCreator;
export type GetTikTokCreatorApiArg = {
  channelId: string;
};
export type SearchCitiesApiResponse = /** status 200  */ CityList;
export type SearchCitiesApiArg = {
  text: string;
};
export type ListCompetitorsApiResponse = /** status 200  */ CompetitorList;
export type ListCompetitorsApiArg = void;
export type AddCompetitorApiResponse = /** status 201  */ Competitor;
export type AddCompetitorApiArg = {
  newCompetitorRequest: NewCompetitorRequest;
};
export type RemoveCompetitorApiResponse = unknown;
export type RemoveCompetitorApiArg = {
  competitorId: string;
};
export type GetDesignConnectionApiResponse =
  /** status 200  */ DesignConnection;
export type GetDesignConnectionApiArg = void;
export type ConnectDesignToolApiResponse = unknown;
export type ConnectDesignToolApiArg = {
  authorizationResultRequest: AuthorizationResultRequest;
};
export type DisconnectDesignToolApiResponse = unknown;
export type DisconnectDesignToolApiArg = void;
export type StartDesignAuthorizationApiResponse =
  /** status 200  */ AuthorizationUrl;
export type StartDesignAuthorizationApiArg = void;
export type StartDesignExportApiResponse = /** status 202  */ DesignExport;
export type StartDesignExportApiArg = {
  designPageRequest: DesignPageRequest;
};
export type ImportDesignExportApiResponse = /** status 200  */ DesignImport;
export type ImportDesignExportApiArg = {
  exportId: string;
};
export type ListDesignsApiResponse = /** status 200  */ DesignList;
export type ListDesignsApiArg = {
  cursor?: string;
  query?: string;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRequest: DeviceRequest;
};
export type ListFreeSlotsApiResponse = /** status 200  */ FreeSlotList;
export type ListFreeSlotsApiArg = {
  channelId: string;
  count?: number;
};
export type GetGenerationJobApiResponse = /** status 200  */ GenerationJob;
export type GetGenerationJobApiArg = {
  jobId: string;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type ListHolidayRegionsApiResponse = /** status 200  */ RegionList;
export type ListHolidayRegionsApiArg = {
  country: string;
};
export type ListIdeasApiResponse = /** status 200  */ IdeaPage;
export type ListIdeasApiArg = {
  /** The assigned or suggested brand. */
  brandId?: string;
  offset?: number;
};
export type CreateIdeaApiResponse = /** status 201  */ Idea;
export type CreateIdeaApiArg = {
  newIdeaRequest: NewIdeaRequest;
};
export type GetIdeaApiResponse = /** status 200  */ Idea;
export type GetIdeaApiArg = {
  ideaId: string;
};
export type AcceptIdeaApiResponse = /** status 201  */ IdeaDraftList;
export type AcceptIdeaApiArg = {
  ideaId: string;
  ideaDestinationRequest: IdeaDestinationRequest;
};
export type AssignIdeaApiResponse = unknown;
export type AssignIdeaApiArg = {
  ideaId: string;
  ideaAssignmentRequest: IdeaAssignmentRequest;
};
export type DismissIdeaApiResponse = unknown;
export type DismissIdeaApiArg = {
  ideaId: string;
};
export type RestoreIdeaApiResponse = unknown;
export type RestoreIdeaApiArg = {
  ideaId: string;
};
export type SplitIdeaApiResponse = /** status 201  */ IdeaDraftList;
export type SplitIdeaApiArg = {
  ideaId: string;
  ideaDestinationRequest: IdeaDestinationRequest;
};
export type EditIdeaTextApiResponse = unknown;
export type EditIdeaTextApiArg = {
  ideaId: string;
  ideaTextRequest: IdeaTextRequest;
};
export type ListInboxCommentsApiResponse = /** status 200  */ InboxPage;
export type ListInboxCommentsApiArg = {
  /** `id` of the same comment. */
  beforeId?: string;
  /** `receivedAt` of the previous page's last comment. */
  beforeTime?: string;
  brandId?: string;
  channelId?: string;
  status?: 'new' | 'replied' | 'dismissed';
};
export type DismissInboxCommentApiResponse = unknown;
export type DismissInboxCommentApiArg = {
  commentId: string;
};
export type RestoreInboxCommentApiResponse = unknown;
export type RestoreInboxCommentApiArg = {
  commentId: string;
};
export type SaveReplyDraftApiResponse = unknown;
export type SaveReplyDraftApiArg = {
  commentId: string;
  replyDraftRequest: ReplyDraftRequest;
};
export type SendReplyApiResponse = unknown;
export type SendReplyApiArg = {
  commentId: string;
  replyRequest: ReplyRequest;
};
export type SuggestReplyApiResponse = unknown;
export type SuggestReplyApiArg = {
  commentId: string;
};
export type GetInboxSummaryApiResponse = /** status 200  */ InboxSummary;
export type GetInboxSummaryApiArg = {
  brandId?: string;
};
export type ListInvitationsApiResponse = /** status 200  */ InvitationList;
export type ListInvitationsApiArg = void;
export type InviteMemberApiResponse = /** status 201  */ Invitation;
export type InviteMemberApiArg = {
  newInvitationRequest: NewInvitationRequest;
};
export type CancelInvitationApiResponse = unknown;
export type CancelInvitationApiArg = {
  invitationId: string;
};
export type GetLocationSettingsApiResponse =
  /** status 200  */ LocationSettings;
export type GetLocationSettingsApiArg = void;
export type AddStayApiResponse = /** status 201  */ MovedPostCount;
export type AddStayApiArg = {
  newStayRequest: NewStayRequest;
};
export type DeleteLocationApiResponse = unknown;
export type DeleteLocationApiArg = {
  locationId: string;
};
export type ReportDeviceReadingApiResponse = unknown;
export type ReportDeviceReadingApiArg = {
  deviceReadingRequest: DeviceReadingRequest;
};
export type DeleteDeviceReadingApiResponse = unknown;
export type DeleteDeviceReadingApiArg = void;
export type SetHomeCityApiResponse = /** status 200  */ MovedPostCount;
export type SetHomeCityApiArg = {
  homeCityRequest: HomeCityRequest;
};
export type RejectPlaceApiResponse = /** status 201  */ Location;
export type RejectPlaceApiArg = {
  rejectionRequest: RejectionRequest;
};
export type PreviewMaskingApiResponse = /** status 200  */ MaskingPreview;
export type PreviewMaskingApiArg = {
  maskingPreviewInputRequest: MaskingPreviewInputRequest;
};
export type GetMeApiResponse = /** status 200  */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ Me;
export type UpdateMeApiArg = {
  patchedProfileRequest: PatchedProfileRequest;
};
export type ListReceivedInvitationsApiResponse =
  /** status 200  */ ReceivedInvitationList;
export type ListReceivedInvitationsApiArg = void;
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  invitationId: string;
};
export type AcceptInvitationApiResponse = unknown;
export type AcceptInvitationApiArg = {
  invitationId: string;
};
export type UploadMediaApiResponse = /** status 201  */ Media;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type GetMediaLimitsApiResponse = /** status 200  */ MediaLimits;
export type GetMediaLimitsApiArg = void;
export type DescribeImageApiResponse = /** status 201  */ Media;
export type DescribeImageApiArg = {
  mediaId: string;
  altTextRequest: AltTextRequest;
};
export type GetFramingOptionsApiResponse = /** status 200  */ FramingOptions;
export type GetFramingOptionsApiArg = {
  mediaId: string;
};
export type FrameImageApiResponse = /** status 201  */ Media;
export type FrameImageApiArg = {
  mediaId: string;
  framingRequest: FramingRequest;
};
export type CreateTextCardApiResponse = /** status 201  */ Media;
export type CreateTextCardApiArg = {
  textCardRequest: TextCardRequest;
};
export type ListMembersApiResponse = /** status 200  */ MemberList;
export type ListMembersApiArg = void;
export type ChangeMemberRoleApiResponse = /** status 200  */ Member;
export type ChangeMemberRoleApiArg = {
  userId: string;
  memberRoleRequest: MemberRoleRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  userId: string;
};
export type ListNetworkLimitsApiResponse = /** status 200  */ NetworkLimitsList;
export type ListNetworkLimitsApiArg = void;
export type ListNotificationsApiResponse = /** status 200  */ NotificationList;
export type ListNotificationsApiArg = {
  createdAfter?: string;
};
export type GetNotionExportApiResponse = /** status 200  */ NotionExportState;
export type GetNotionExportApiArg = void;
export type ConnectNotionExportApiResponse = unknown;
export type ConnectNotionExportApiArg = {
  notionPageChoiceRequest: NotionPageChoiceRequest;
};
export type DisconnectNotionExportApiResponse = unknown;
export type DisconnectNotionExportApiArg = void;
export type StartNotionExportAuthorizationApiResponse =
  /** status 200  */ AuthorizationUrl;
export type StartNotionExportAuthorizationApiArg = void;
export type ListNotionPagesApiResponse = /** status 200  */ NotionPageList;
export type ListNotionPagesApiArg = {
  authorizationResultRequest: AuthorizationResultRequest;
};
export type RunNotionExportApiResponse = unknown;
export type RunNotionExportApiArg = void;
export type ListPostsApiResponse = /** status 200  */ PostList;
export type ListPostsApiArg = {
  /** Inclusive, in each brand's time zone. */
  endDate: string;
  /** Inclusive, in each brand's time zone. */
  startDate: string;
};
export type CreatePostApiResponse = /** status 201  */ Post;
export type CreatePostApiArg = {
  newPostRequest: NewPostRequest;
};
export type GetPostApiResponse = /** status 200  */ Post;
export type GetPostApiArg = {
  postId: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type ApprovePostApiResponse = /** status 200  */ ReviewResult;
export type ApprovePostApiArg = {
  postId: string;
  reviewedRevisionRequest: ReviewedRevisionRequest;
};
export type DismissCityFlagsApiResponse = unknown;
export type DismissCityFlagsApiArg = {
  postId: string;
};
export type AddReviewCommentApiResponse = unknown;
export type AddReviewCommentApiArg = {
  postId: string;
  newReviewCommentRequest: NewReviewCommentRequest;
};
export type DismissPostMaterialApiResponse = /** status 202  */ GenerationJob;
export type DismissPostMaterialApiArg = {
  postId: string;
};
export type DuplicatePostApiResponse = /** status 201  */ Post;
export type DuplicatePostApiArg = {
  postId: string;
  duplicateRequest: DuplicateRequest;
};
export type GetPostHistoryApiResponse = /** status 200  */ History;
export type GetPostHistoryApiArg = {
  postId: string;
};
export type MarkPostPublishedApiResponse = unknown;
export type MarkPostPublishedApiArg = {
  postId: string;
  manualPublicationRequest: ManualPublicationRequest;
};
export type ChooseOpeningLineApiResponse = /** status 200  */ Post;
export type ChooseOpeningLineApiArg = {
  postId: string;
  openingLineChoiceRequest: OpeningLineChoiceRequest;
};
export type RevertPostMoveApiResponse = /** status 200  */ Post;
export type RevertPostMoveApiArg = {
  postId: string;
};
export type ListPromptRecordsApiResponse = /** status 200  */ PromptRecordList;
export type ListPromptRecordsApiArg = {
  postId: string;
};
export type GetPublicationApiResponse = /** status 200  */ Publication;
export type GetPublicationApiArg = {
  postId: string;
};
export type ReplacePlaceholderApiResponse = /** status 200  */ Post;
export type ReplacePlaceholderApiArg = {
  postId: string;
  placeholderReplacementRequest: PlaceholderReplacementRequest;
};
export type RequestChangesApiResponse = /** status 200  */ ReviewResult;
export type RequestChangesApiArg = {
  postId: string;
  changeRequestRequest: ChangeRequestRequest;
};
export type RetryPostApiResponse = unknown;
export type RetryPostApiArg = {
  postId: string;
  postRetryRequest: PostRetryRequest;
};
export type SavePostRevisionApiResponse = /** status 200  */ Post;
export type SavePostRevisionApiArg = {
  postId: string;
  postChangesRequest: PostChangesRequest;
};
export type RewritePostApiResponse = /** status 200  */ Post;
export type RewritePostApiArg = {
  postId: string;
  rewriteRequest: RewriteRequest;
};
export type MovePostToSlotApiResponse = /** status 200  */ Post;
export type MovePostToSlotApiArg = {
  postId: string;
  postSlotRequest: PostSlotRequest;
};
export type SubmitPostApiResponse = /** status 200  */ ReviewResult;
export type SubmitPostApiArg = {
  postId: string;
  reviewedRevisionRequest: ReviewedRevisionRequest;
};
export type AttachTextCardApiResponse = unknown;
export type AttachTextCardApiArg = {
  postId: string;
  postTextCardRequest: PostTextCardRequest;
};
export type SetPostTimeApiResponse = /** status 200  */ Post;
export type SetPostTimeApiArg = {
  postId: string;
  postTimeRequest: PostTimeRequest;
};
export type UndoPostRevisionApiResponse = /** status 200  */ Post;
export type UndoPostRevisionApiArg = {
  postId: string;
  baseRevisionRequest: BaseRevisionRequest;
};
export type WithdrawPostApiResponse = /** status 200  */ ReviewResult;
export type WithdrawPostApiArg = {
  postId: string;
  reviewedRevisionRequest: ReviewedRevisionRequest;
};
export type SendQuickPostApiResponse = /** status 201  */ SentPostList;
export type SendQuickPostApiArg = {
  quickPostRequest: QuickPostRequest;
};
export type CheckQuickPostApiResponse = /** status 200  */ QuickPostCheck;
export type CheckQuickPostApiArg = {
  quickPostContentRequest: QuickPostContentRequest;
};
export type DownloadReportApiResponse = /** status 200  */ Blob;
export type DownloadReportApiArg = {
  reportId: string;
};
export type ListReportsApiResponse = /** status 200  */ ReportList;
export type ListReportsApiArg = void;
export type ListMonthReportsApiResponse = /** status 200  */ ReportList;
export type ListMonthReportsApiArg = {
  month: string;
};
export type BuildReportsApiResponse = unknown;
export type BuildReportsApiArg = {
  month: string;
};
export type ListReviewLinksApiResponse = /** status 200  */ ReviewLinkList;
export type ListReviewLinksApiArg = void;
export type CreateReviewLinkApiResponse = /** status 200  */ CreatedReviewLink;
export type CreateReviewLinkApiArg = {
  revisionReferenceListRequest: RevisionReferenceListRequest;
};
export type RevokeReviewLinkApiResponse = unknown;
export type RevokeReviewLinkApiArg = {
  linkId: string;
};
export type GetReviewQueueApiResponse = /** status 200  */ ReviewQueue;
export type GetReviewQueueApiArg = {
  brandId?: string;
  weekStart: string;
};
export type GetClientReviewApiResponse = /** status 200  */ ClientReview;
export type GetClientReviewApiArg = {
  token: string;
};
export type ApproveAsClientApiResponse = /** status 200  */ ClientReview;
export type ApproveAsClientApiArg = {
  token: string;
  clientApprovalRequest: ClientApprovalRequest;
};
export type ApproveAllAsClientApiResponse = /** status 200  */ ClientReview;
export type ApproveAllAsClientApiArg = {
  token: string;
  clientBatchApprovalRequest: ClientBatchApprovalRequest;
};
export type CommentAsClientApiResponse = /** status 200  */ ClientReview;
export type CommentAsClientApiArg = {
  token: string;
  newClientCommentRequest: NewClientCommentRequest;
};
export type RequestChangesAsClientApiResponse = /** status 200  */ ClientReview;
export type RequestChangesAsClientApiArg = {
  token: string;
  clientChangeRequestRequest: ClientChangeRequestRequest;
};
export type ListSensitiveTermsApiResponse =
  /** status 200  */ SensitiveTermList;
export type ListSensitiveTermsApiArg = void;
export type AddSensitiveTermApiResponse = /** status 201  */ SensitiveTerm;
export type AddSensitiveTermApiArg = {
  newSensitiveTermRequest: NewSensitiveTermRequest;
};
export type RemoveSensitiveTermApiResponse = unknown;
export type RemoveSensitiveTermApiArg = {
  termId: string;
};
export type StartSourceAuthorizationApiResponse =
  /** status 201  */ AuthorizationUrl;
export type StartSourceAuthorizationApiArg = {
  sourceAuthorizationRequest: SourceAuthorizationRequest;
};
export type ListSourceProvidersApiResponse =
  /** status 200  */ SourceProviderList;
export type ListSourceProvidersApiArg = void;
export type ListSourcesApiResponse = /** status 200  */ SourceList;
export type ListSourcesApiArg = void;
export type ConnectSourceApiResponse = /** status 201  */ Source;
export type ConnectSourceApiArg = {
  newSourceRequest: NewSourceRequest;
};
export type DisconnectSourceApiResponse = unknown;
export type DisconnectSourceApiArg = {
  sourceId: string;
};
export type AssignSourceBrandsApiResponse = unknown;
export type AssignSourceBrandsApiArg = {
  sourceId: string;
  sourceBrandsRequest: SourceBrandsRequest;
};
export type ReconnectSourceApiResponse = unknown;
export type ReconnectSourceApiArg = {
  sourceId: string;
  sourceCredentialRequest: SourceCredentialRequest;
};
export type GetSourceDetailsApiResponse = /** status 200  */ SourceDetails;
export type GetSourceDetailsApiArg = {
  sourceId: string;
};
export type SyncSourceApiResponse = unknown;
export type SyncSourceApiArg = {
  sourceId: string;
};
export type GetStatsApiResponse = /** status 200  */ Stats;
export type GetStatsApiArg = {
  brandId?: string;
  channelId?: string;
  dayCount?: number;
};
export type ListPostResultsApiResponse = /** status 200  */ PostResultPage;
export type ListPostResultsApiArg = {
  brandId?: string;
  channelId?: string;
  dayCount?: number;
  offset?: number;
  ordering?: 'newest' | 'reach' | 'reactions' | 'comments' | 'web_visits';
};
export type SubmitPostsApiResponse = /** status 200  */ ReviewBatch;
export type SubmitPostsApiArg = {
  revisionReferenceListRequest: RevisionReferenceListRequest;
};
export type GetTravelNoticesApiResponse = /** status 200  */ TravelNotices;
export type GetTravelNoticesApiArg = void;
export type ListUpcomingPostsApiResponse = /** status 200  */ UpcomingPostList;
export type ListUpcomingPostsApiArg = void;
export type GenerateWeekApiResponse = /** status 202  */ GenerationJob;
export type GenerateWeekApiArg = {
  weekSelectionRequest: WeekSelectionRequest;
};
export type GetOpeningWeekApiResponse = /** status 200  */ OpeningWeek;
export type GetOpeningWeekApiArg = {
  /** Without it, every brand. */
  brandId?: string;
};
export type GetWeekOverviewApiResponse = /** status 200  */ WeekOverview;
export type GetWeekOverviewApiArg = {
  /** Without it, every brand. */
  brandId?: string;
  /** Any date stands for the week that contains it. */
  weekStart: string;
};
export type GetWorkspaceApiResponse = /** status 200  */ Workspace;
export type GetWorkspaceApiArg = void;
export type UpdateWorkspaceApiResponse = /** status 200  */ Workspace;
export type UpdateWorkspaceApiArg = {
  patchedWorkspaceSettingsRequest: PatchedWorkspaceSettingsRequest;
};
export type UploadLogoApiResponse = /** status 200  */ Workspace;
export type UploadLogoApiArg = {
  logoUploadRequest: LogoUploadRequest;
};
export type RemoveLogoApiResponse = unknown;
export type RemoveLogoApiArg = void;
export type TransferOwnershipApiResponse = unknown;
export type TransferOwnershipApiArg = {
  ownershipTransferRequest: OwnershipTransferRequest;
};
export type ErrorBody = {
  code:
    | 'account_mismatch'
    | 'already_approved'
    | 'already_member'
    | 'authorization_expired'
    | 'authorization_failed'
    | 'brand_paused'
    | 'changes_pending'
    | 'channel_not_connected'
    | 'channel_unavailable'
    | 'code_expired'
    | 'code_incorrect'
    | 'comment_closed'
    | 'comment_required'
    | 'competitor_exists'
    | 'competitor_handle_invalid'
    | 'competitor_limit_reached'
    | 'competitor_not_found'
    | 'consent_denied'
    | 'consent_incomplete'
    | 'design_approval_required'
    | 'design_license_required'
    | 'design_not_exportable'
    | 'design_tool_not_connected'
    | 'generation_interrupted'
    | 'history_unavailable'
    | 'home_city_required'
    | 'idea_closed'
    | 'idea_needs_channel'
    | 'idea_needs_text'
    | 'idea_not_splittable'
    | 'idea_too_long'
    | 'instagram_required'
    | 'invalid_input'
    | 'invalid_transition'
    | 'link_not_valid'
    | 'llm_invalid_output'
    | 'llm_misconfigured'
    | 'llm_refused'
    | 'llm_unavailable'
    | 'mail_unavailable'
    | 'media_id_conflict'
    | 'media_not_found'
    | 'media_storage_full'
    | 'media_too_large'
    | 'mixed_brands'
    | 'no_account_found'
    | 'no_active_channel'
    | 'no_free_slot'
    | 'no_material'
    | 'no_posting_day'
    | 'not_an_image'
    | 'not_authenticated'
    | 'not_found'
    | 'nothing_to_rewrite'
    | 'nothing_to_undo'
    | 'notion_not_connected'
    | 'outcome_check_required'
    | 'owner_membership'
    | 'ownership_transfer_required'
    | 'plan_expired'
    | 'post_blocked'
    | 'post_export_archive_damaged'
    | 'post_export_column_missing'
    | 'post_export_encoding'
    | 'post_export_file_missing'
    | 'post_export_row_malformed'
    | 'post_export_too_large'
    | 'post_published'
    | 'post_publishing'
    | 'provider_not_configured'
    | 'provider_rejected'
    | 'provider_unavailable'
    | 'quick_post_already_sent'
    | 'quick_post_blocked'
    | 'rate_limited'
    | 'reconnect_required'
    | 'reply_has_placeholder'
    | 'reply_in_progress'
    | 'reply_outcome_unknown'
    | 'reply_refused'
    | 'reply_too_long'
    | 'request_too_large'
    | 'revision_conflict'
    | 'revision_not_sent'
    | 'rewrite_not_shorter'
    | 'role_required'
    | 'service_unavailable'
    | 'slot_taken'
    | 'source_account_mismatch'
    | 'source_unreadable'
    | 'term_too_short'
    | 'text_card_empty'
    | 'text_card_placeholder'
    | 'text_card_unsupported_script'
    | 'time_in_past'
    | 'time_needs_confirmation'
    | 'too_many_brands'
    | 'too_many_channels'
    | 'too_many_comments'
    | 'too_many_members'
    | 'too_many_pixels'
    | 'too_many_sources'
    | 'too_many_terms'
    | 'unexpected'
    | 'unknown_holiday_region'
    | 'unknown_time_zone'
    | 'unreadable_image'
    | 'unreadable_video'
    | 'unsupported_media';
  message: string;
  details: {
    [key: string]: unknown;
  };
  fields: {
    field: string;
    code: string;
    message: string;
  }[];
};
export type ExportLink = {
  url: string;
};
export type AuthorizationUrl = {
  authorizationUrl: string;
};
export type AnalyticsProperty = {
  id: string;
  name: string;
  accountName: string;
};
export type AnalyticsPropertyList = {
  results: AnalyticsProperty[];
};
export type AuthorizationResultRequest = {
  resultId: string;
};
export type AnalyticsConnection = {
  brandId: string;
  propertyName: string;
  status: 'connected' | 'expired' | 'error';
  lastSyncAt: string | null;
};
export type AnalyticsConnectionList = {
  /** False without a Google OAuth client. */
  isAvailable: boolean;
  results: AnalyticsConnection[];
};
export type ReviewResult = {
  id: string;
  status:
    | 'draft'
    | 'in_review'
    | 'changes_requested'
    | 'approved_1'
    | 'approved'
    | 'scheduled'
    | 'published'
    | 'failed';
  scheduledAt: string;
  /** The time had passed; this is the next slot. */
  isMoved: boolean;
};
export type BlockerDetails = {
  count?: number;
  limit?: number;
  position?: number;
  placeholder?: string;
  characters?: string;
};
export type Blocker = {
  code:
    | 'empty_text'
    | 'text_too_long'
    | 'placeholder_left'
    | 'forbidden_characters'
    | 'too_many_hashtags'
    | 'too_many_mentions'
    | 'needs_image'
    | 'needs_video'
    | 'too_many_images'
    | 'too_many_videos'
    | 'mixed_media'
    | 'image_ratio'
    | 'video_too_large'
    | 'video_too_short'
    | 'video_too_long'
    | 'youtube_title_required'
    | 'youtube_title_invalid'
    | 'youtube_visibility_required'
    | 'youtube_audience_required'
    | 'youtube_tags_too_long'
    | 'tiktok_privacy_required'
    | 'tiktok_disclosure_required'
    | 'tiktok_branded_private';
  details: BlockerDetails;
};
export type Refusal = {
  id: string;
  /** The error code that a request for this post gets. */
  code: string;
  blockers: Blocker[];
};
export type ReviewBatch = {
  results: ReviewResult[];
  refusals: Refusal[];
};
export type RevisionReferenceRequest = {
  /** The revision that was on screen. */
  revision: number;
  id: string;
};
export type RevisionReferenceListRequest = {
  posts: RevisionReferenceRequest[];
};
export type SignInCodeRequest = {
  email: string;
  locale?: 'en' | 'de' | 'hu';
};
export type TokenPair = {
  refresh: string;
  access: string;
};
export type RefreshRequest = {
  refresh: string;
};
export type VerificationRequest = {
  email: string;
  locale?: 'en' | 'de' | 'hu';
  code: string;
};
export type BillingStatus = {
  plan: 'trial' | 'active' | 'expired';
  trialEndsAt: string;
  paidUntil: string | null;
  /** Null when the operator has configured no checkout. */
  checkoutUrl: string | null;
};
export type PlanChangeRequest = {
  userId: string;
  paidUntil: string | null;
};
export type MovedPostCount = {
  movedPostCount: number;
};
export type NewBlockedDayRequest = {
  date: string;
  reason?: string;
  /** Defaults to every brand. */
  brandId?: string;
};
export type TimeZone = {
  name: string;
  holidayCountry: string;
};
export type Region = {
  code: string;
  name: string;
};
export type BrandOptions = {
  timeZones: TimeZone[];
  holidayCountries: Region[];
};
export type Brand = {
  name: string;
  language: 'en' | 'de' | 'hu';
  timezone: string;
  /** 0 is Monday. */
  postingDays: number[];
  defaultTimes: string[];
  topics: string[];
  audience: string;
  color: string;
  formOfAddress: 'informal' | 'formal';
  websiteUrl: string;
  holidayCountry: string;
  holidayRegion: string;
  isPaused: boolean;
  isArchived: boolean;
  generatesAutomatically: boolean;
  generationDay: number;
  requiresClientApproval: boolean;
  followedUserId: string | null;
  postsOnTravelDays: boolean;
  id: string;
};
export type BrandList = {
  results: Brand[];
};
export type NewBrandRequest = {
  name: string;
  language: 'en' | 'de' | 'hu';
  timezone: string;
  /** 0 is Monday. */
  postingDays: number[];
  defaultTimes?: string[];
  topics?: string[];
  audience?: string;
  color?: string;
  formOfAddress?: 'informal' | 'formal';
  websiteUrl?: string;
  holidayCountry?: string;
  holidayRegion?: string;
  isPaused?: boolean;
  isArchived?: boolean;
  generatesAutomatically?: boolean;
  generationDay?: number;
  requiresClientApproval?: boolean;
  followedUserId?: string | null;
  postsOnTravelDays?: boolean;
};
export type PatchedBrandSettingsRequest = {
  name?: string;
  language?: 'en' | 'de' | 'hu';
  timezone?: string;
  /** 0 is Monday. */
  postingDays?: number[];
  defaultTimes?: string[];
  topics?: string[];
  audience?: string;
  color?: string;
  formOfAddress?: 'informal' | 'formal';
  websiteUrl?: string;
  holidayCountry?: string;
  holidayRegion?: string;
  isPaused?: boolean;
  isArchived?: boolean;
  generatesAutomatically?: boolean;
  generationDay?: number;
  requiresClientApproval?: boolean;
  followedUserId?: string | null;
  postsOnTravelDays?: boolean;
};
export type AnalyticsChoiceRequest = {
  resultId: string;
  propertyId: string;
};
export type MeasuredStyle = {
  wordsPerPost: number;
  wordsPerSentence: number;
  paragraphsPerPost: number;
  emojiPerPost: number;
  hashtagsPerPost: number;
  percentWithQuestion: number;
  formOfAddress: ('informal' | 'formal' | null) | null;
};
export type LearnedHabit = {
  habit:
    | 'removes_hashtags'
    | 'reduces_hashtags'
    | 'adds_hashtags'
    | 'removes_emoji'
    | 'adds_emoji'
    | 'removes_questions'
    | 'adds_questions'
    | 'removes_exclamations'
    | 'adds_exclamations'
    | 'removes_line_breaks'
    | 'adds_line_breaks'
    | 'removes_dashes'
    | 'shortens'
    | 'lengthens';
  editCount: number;
};
export type BestPost = {
  text: string;
  /** Reactions divided by reach. */
  engagementRate: number;
};
export type VoiceProfile = {
  styleNotes: string;
  bannedWords: string[];
  brandId: string;
  updatedAt: string | null;
  sampleCount: number;
  measuredPostCount: number;
  measuredStyle: MeasuredStyle | null;
  editCount: number;
  habits: LearnedHabit[];
  avoidedWords: string[];
  bestPosts: BestPost[];
};
export type PatchedVoiceSettingsRequest = {
  styleNotes?: string;
  bannedWords?: string[];
};
export type VoiceImportResult = {
  importedCount: number;
  duplicateCount: number;
  /** Unedited AI drafts, which are skipped. */
  generatedCount: number;
  tooShortCount: number;
  tooLongCount: number;
  overLimitCount: number;
};
export type PostExportRequest = {
  /** LinkedIn's ZIP or its Shares.csv. */
  file: Blob;
};
export type VoiceSample = {
  id: string;
  text: string;
  sampleOrigin: 'paste' | 'linkedin_export' | 'channel';
  publishedOn: string | null;
};
export type VoiceSampleList = {
  results: VoiceSample[];
};
export type PastedPostsRequest = {
  /** Posts separated by a line of `---` or by two blank lines. */
  text: string;
};
export type Holiday = {
  date: string;
  name: string;
  brandIds: string[];
};
export type BlockedDay = {
  id: string;
  date: string;
  reason: string;
  /** Null applies to every brand. */
  brandId: string | null;
};
export type City = {
  id: number;
  name: string;
  /** The country, after the state in the US. */
  area: string;
};
export type Location = {
  id: string;
  place: City | null;
  startDate: string;
  endDate: string;
  origin: 'device' | 'manual' | 'calendar';
  isFlight: boolean;
};
export type TravelDay = {
  date: string;
  location: Location;
  userId: string;
  userName: string;
  blocksPosting: boolean;
};
export type PostSummary = {
  id: string;
  brandId: string;
  channelId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  status:
    | 'draft'
    | 'in_review'
    | 'changes_requested'
    | 'approved_1'
    | 'approved'
    | 'scheduled'
    | 'published'
    | 'failed';
  revision: number;
  scheduledAt: string;
  /** The date in the brand's time zone. */
  localDate: string;
  timeReason: 'default_time' | 'best_hour' | 'manual' | 'immediate';
  materialKind:
    | 'manual'
    | 'idea'
    | 'voice_note'
    | 'article'
    | 'deal'
    | 'meeting'
    | 'note'
    | 'news'
    | 'mail'
    | 'topic';
  materialLabel: string;
  failureReason: string;
  excerpt: string;
  thumbnailUrl: string | null;
  missingMedia: ('image' | 'video' | null) | null;
  isWaitingForMe: boolean;
  isWithClient: boolean;
  /** Only the client's approval is missing, and no valid link shows the post. */
  needsReviewLink: boolean;
};
export type CalendarPeriod = {
  holidays: Holiday[];
  blockedDays: BlockedDay[];
  travelDays: TravelDay[];
  rejections: Location[];
  posts: PostSummary[];
};
export type ChannelAuthorizationRequest = {
  brandId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  /** The channel to connect or reconnect. Omit it to add channels. */
  channelId?: string;
};
export type AuthorizedAccount = {
  externalId: string;
  name: string;
  /** Whether the brand already publishes to it. */
  isConnected: boolean;
};
export type AuthorizedAccountList = {
  results: AuthorizedAccount[];
};
export type ChannelConnection = {
  brandId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  id: string;
  brandName: string;
  status: 'disconnected' | 'connected' | 'expired' | 'error';
  accountName: string;
  lastSyncAt: string | null;
  /** Set when the access ends within 7 days. */
  expiresAt: string | null;
  waitingPostCount: number;
  /** Whether the network lists past posts. */
  hasHistory: boolean;
};
export type ChannelConnectionList = {
  results: ChannelConnection[];
  connectableNetworks: (
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler'
  )[];
};
export type Channel = {
  brandId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  id: string;
  status: 'disconnected' | 'connected' | 'expired' | 'error';
  accountName: string;
  lastSyncAt: string | null;
};
export type ChannelList = {
  results: Channel[];
};
export type AccountChoiceRequest = {
  resultId: string;
  externalIds: string[];
};
export type NewChannelRequest = {
  brandId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
};
export type TikTokCreator = {
  nickname: string;
  privacyLevels: (
    | 'PUBLIC_TO_EVERYONE'
    | 'MUTUAL_FOLLOW_FRIENDS'
    | 'FOLLOWER_OF_CREATOR'
    | 'SELF_ONLY'
  )[];
  isCommentDisabled: boolean;
  isDuetDisabled: boolean;
  isStitchDisabled: boolean;
  maxVideoSeconds: number;
};
export type CityList = {
  results: City[];
};
export type Competitor = {
  id: string;
  brandId: string;
  handle: string;
  isOwn: boolean;
  followers: number | null;
  avgEngagement: number | null;
  sampleCount: number;
};
export type CompetitorList = {
  /** Per brand, without its own account. */
  maxCount: number;
  results: Competitor[];
};
export type NewCompetitorRequest = {
  brandId: string;
  /** `name`, `@name` or a profile URL. */
  handle: string;
};
export type DesignConnection = {
  status: 'unavailable' | 'disconnected' | 'connected' | 'expired';
};
export type DesignExport = {
  id: string;
};
export type DesignPageRequest = {
  designId: string;
  pageNumber: number;
};
export type Media = {
  id: string;
  kind: 'image' | 'video';
  origin: 'upload' | 'design_tool' | 'text_card';
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  durationSeconds: number | null;
  altText: string;
};
export type DesignImport = {
  /** Null while the export is in progress. */
  media: Media | null;
};
export type Design = {
  id: string;
  title: string;
  /** Expires after 15 minutes. */
  thumbnailUrl: string | null;
  pageCount: number;
};
export type DesignList = {
  results: Design[];
  nextCursor: string | null;
};
export type DeviceRequest = {
  token: string;
  deviceName: string;
};
export type FreeSlot = {
  channelId: string;
  localDate: string;
  scheduledAt: string;
  timeReason: 'default_time' | 'best_hour' | 'manual' | 'immediate';
  timeSampleCount: number;
};
export type FreeSlotList = {
  results: FreeSlot[];
};
export type PendingSlot = {
  channelId: string;
  localDate: string;
};
export type SkipCount = {
  reason: 'past' | 'filled' | 'holiday' | 'travel' | 'blocked';
  count: number;
};
export type FailureCount = {
  /** An error code. */
  reason: string;
  count: number;
};
export type GenerationJob = {
  id: string;
  weekStart: string;
  status: 'running' | 'succeeded' | 'partially_failed' | 'failed';
  createdCount: number;
  skippedCount: number;
  failedCount: number;
  pendingSlots: PendingSlot[];
  skips: SkipCount[];
  failures: FailureCount[];
};
export type Health = {
  database: boolean;
  redis: boolean;
  /** Whether it ran in the last 5 minutes. */
  dispatcher: boolean;
};
export type RegionList = {
  results: Region[];
};
export type IdeaSummary = {
  id: string;
  createdAt: string;
  origin: 'typed' | 'voice' | 'share' | 'reminder' | 'assistant';
  brandId: string | null;
  suggestedBrandId: string | null;
  suggestedChannelId: string | null;
  suggestedSlot: string | null;
  wordCount: number;
  /** 0 when the idea is too short to split. */
  splitCount: number;
  url: string;
  linkStatus: 'none' | 'pending' | 'read' | 'failed';
  title: string;
  excerpt: string;
  /** The idea is a link that was not read. */
  needsText: boolean;
};
export type IdeaPage = {
  results: IdeaSummary[];
  totalCount: number;
  nextOffset: number | null;
};
export type Idea = {
  id: string;
  createdAt: string;
  origin: 'typed' | 'voice' | 'share' | 'reminder' | 'assistant';
  brandId: string | null;
  suggestedBrandId: string | null;
  suggestedChannelId: string | null;
  suggestedSlot: string | null;
  wordCount: number;
  /** 0 when the idea is too short to split. */
  splitCount: number;
  url: string;
  linkStatus: 'none' | 'pending' | 'read' | 'failed';
  title: string;
  text: string;
  status: 'new' | 'used' | 'dismissed';
};
export type NewIdeaRequest = {
  /** At most 200000 characters. */
  text: string;
  /** Makes a repeated request harmless. */
  id?: string;
  origin?: 'typed' | 'voice' | 'share' | 'reminder' | 'assistant';
  brandId?: string | null;
};
export type IdeaDraft = {
  id: string;
  channelId: string;
  scheduledAt: string;
};
export type IdeaDraftList = {
  results: IdeaDraft[];
};
export type IdeaDestinationRequest = {
  /** Defaults to the next free slot. */
  slot?: string;
  /** Defaults to the suggestion. */
  channelId?: string;
};
export type IdeaAssignmentRequest = {
  /** Defaults to the next free slot. */
  slot?: string;
  channelId: string;
};
export type IdeaTextRequest = {
  /** At most 200000 characters. */
  text: string;
};
export type InboxComment = {
  id: string;
  channelId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  postId: string;
  postOpeningLine: string;
  postUrl: string;
  externalPostId: string;
  author: string;
  text: string;
  receivedAt: string;
  status: 'new' | 'replied' | 'dismissed';
  suggestedReply: string;
  draftState: 'missing' | 'pending' | 'failed' | 'suggested' | 'edited';
  /** An earlier reply may have been sent. */
  isUnconfirmed: boolean;
};
export type InboxPage = {
  results: InboxComment[];
  hasMore: boolean;
};
export type ReplyDraftRequest = {
  text: string;
};
export type ReplyRequest = {
  text: string;
  isResendConfirmed?: boolean;
};
export type InboxSummary = {
  newCount: number;
  /** Connected without the permission to read comments. */
  deniedChannelIds: string[];
};
export type Invitation = {
  role: 'admin' | 'approver' | 'editor';
  id: string;
  email: string;
  expiresAt: string;
};
export type InvitationList = {
  results: Invitation[];
};
export type NewInvitationRequest = {
  role: 'admin' | 'approver' | 'editor';
  email: string;
};
export type LocationSettings = {
  homeCity: City | null;
  /** Reported in the last 24 hours. */
  deviceCity: City | null;
  manualStays: Location[];
};
export type NewStayRequest = {
  cityId: number;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  replacedLocationId?: string;
};
export type DeviceReadingRequest = {
  latitude: number;
  longitude: number;
  /** The IANA zone that defines today. */
  timezone: string;
};
export type HomeCityRequest = {
  cityId: number;
};
export type RejectionRequest = {
  /** Null for a flight day without a city. */
  cityId: number | null;
  date: string;
};
export type MaskingPreview = {
  text: string;
};
export type MaskingPreviewInputRequest = {
  text: string;
  language: 'en' | 'de' | 'hu';
};
export type MyWorkspace = {
  id: string;
  name: string;
  role: 'owner' | 'admin' | 'approver' | 'editor';
  plan: 'trial' | 'active' | 'expired';
  trialEndsAt: string;
};
export type Me = {
  id: string;
  email: string;
  name: string;
  locale: 'en' | 'de' | 'hu';
  plan: 'trial' | 'active' | 'expired';
  trialEndsAt: string;
  /** The default workspace is first. */
  workspaces: MyWorkspace[];
};
export type PatchedProfileRequest = {
  name?: string;
  locale?: 'en' | 'de' | 'hu';
};
export type ReceivedInvitation = {
  role: 'admin' | 'approver' | 'editor';
  id: string;
  workspaceId: string;
  workspaceName: string;
  inviterName: string;
};
export type ReceivedInvitationList = {
  results: ReceivedInvitation[];
};
export type MediaUploadRequest = {
  /** Repeating an id returns the first upload. */
  id?: string;
  file: Blob;
};
export type MediaLimits = {
  maxVideoMegabytes: number;
};
export type AltTextRequest = {
  altText: string;
};
export type RatioPreset = {
  ratio: 'portrait' | 'square' | 'landscape';
  name: string;
  width: number;
  height: number;
};
export type FramingOptions = {
  originalUrl: string;
  originalWidth: number;
  originalHeight: number;
  presets: RatioPreset[];
};
export type FramingRequest = {
  ratio: 'portrait' | 'square' | 'landscape';
  mode: 'crop' | 'pad';
  position?: number;
};
export type TextCardRequest = {
  brandId: string;
  text: string;
};
export type Member = {
  userId: string;
  name: string;
  email: string;
  role: 'owner' | 'admin' | 'approver' | 'editor';
};
export type MemberList = {
  results: Member[];
};
export type MemberRoleRequest = {
  role: 'admin' | 'approver' | 'editor';
};
export type NetworkLimits = {
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  maxTextLength: number;
  foldLength: number;
  maxImageCount: number;
  requiredMedia: 'none' | 'image_or_video' | 'video';
};
export type NetworkLimitsList = {
  results: NetworkLimits[];
};
export type Notification = {
  id: string;
  kind:
    | 'week_ready'
    | 'approval_requested'
    | 'changes_requested'
    | 'client_approved'
    | 'client_commented'
    | 'client_review_pending'
    | 'post_due'
    | 'post_failed'
    | 'posts_missed'
    | 'post_moved'
    | 'channel_expiring'
    | 'channel_expired'
    | 'source_expired'
    | 'report_ready';
  title: string;
  body: string;
  createdAt: string;
  workspaceId: string;
  postId: string | null;
  revision: number | null;
  channelId: string | null;
  weekStart: string | null;
};
export type NotificationList = {
  results: Notification[];
};
export type NotionExport = {
  pageTitle: string;
  databaseUrl: string;
  status: 'idle' | 'running' | 'waiting' | 'failed';
  failureReason:
    | 'access_expired'
    | 'page_missing'
    | 'refused'
    | 'unavailable'
    | 'interrupted'
    | '';
  exportedAt: string | null;
  rowCount: number;
};
export type NotionExportState = {
  /** False without the export's OAuth client. */
  isAvailable: boolean;
  connection: NotionExport | null;
};
export type NotionPageChoiceRequest = {
  resultId: string;
  pageId: string;
};
export type NotionPage = {
  id: string;
  title: string;
};
export type NotionPageList = {
  results: NotionPage[];
};
export type PostList = {
  results: PostSummary[];
};
export type NetworkOptions = {
  title?: string;
  visibility?: 'public' | 'unlisted' | 'private';
  madeForKids?: boolean;
  categoryId?: string;
  tags?: string[];
  privacyLevel?:
    | 'PUBLIC_TO_EVERYONE'
    | 'MUTUAL_FOLLOW_FRIENDS'
    | 'FOLLOWER_OF_CREATOR'
    | 'SELF_ONLY';
  allowComment?: boolean;
  allowDuet?: boolean;
  allowStitch?: boolean;
  isCommercial?: boolean;
  promotesOwnBrand?: boolean;
  isBrandedContent?: boolean;
};
export type HiddenCount = {
  kind:
    'client' | 'amount' | 'email' | 'phone' | 'iban' | 'address' | 'birth_date';
  count: number;
};
export type Post = {
  id: string;
  brandId: string;
  channelId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  status:
    | 'draft'
    | 'in_review'
    | 'changes_requested'
    | 'approved_1'
    | 'approved'
    | 'scheduled'
    | 'published'
    | 'failed';
  revision: number;
  scheduledAt: string;
  /** The date in the brand's time zone. */
  localDate: string;
  timeReason: 'default_time' | 'best_hour' | 'manual' | 'immediate';
  materialKind:
    | 'manual'
    | 'idea'
    | 'voice_note'
    | 'article'
    | 'deal'
    | 'meeting'
    | 'note'
    | 'news'
    | 'mail'
    | 'topic';
  materialLabel: string;
  failureReason: string;
  text: string;
  mediaIds: string[];
  media: Media[];
  networkOptions: NetworkOptions;
  openingLines: string[];
  topic: string;
  timeSampleCount: number;
  sourceIdeaId: string | null;
  sourceEventId: string | null;
  createdById: string | null;
  brandName: string;
  language: 'en' | 'de' | 'hu';
  timezone: string;
  maxTextLength: number;
  foldLength: number;
  isEditable: boolean;
  canUndo: boolean;
  allowedActions: (
    'submit' | 'approve' | 'request_changes' | 'send_review_link'
  )[];
  blockers: Blocker[];
  unsupportedFigures: string[];
  hasOutdatedTextCard: boolean;
  /** Null when nothing was sent to the AI. */
  hiddenCounts: HiddenCount[] | null;
  publishingStartedAt: string | null;
  publishedAt: string | null;
  externalPostId: string;
  externalUrl: string;
};
export type NetworkOptionsRequest = {
  title?: string;
  visibility?: 'public' | 'unlisted' | 'private';
  madeForKids?: boolean;
  categoryId?: string;
  tags?: string[];
  privacyLevel?:
    | 'PUBLIC_TO_EVERYONE'
    | 'MUTUAL_FOLLOW_FRIENDS'
    | 'FOLLOWER_OF_CREATOR'
    | 'SELF_ONLY';
  allowComment?: boolean;
  allowDuet?: boolean;
  allowStitch?: boolean;
  isCommercial?: boolean;
  promotesOwnBrand?: boolean;
  isBrandedContent?: boolean;
};
export type NewPostRequest = {
  /** Makes a repeated request harmless. */
  id?: string;
  channelId: string;
  text?: string;
  mediaIds?: string[];
  networkOptions?: NetworkOptionsRequest;
  /** Defaults to the next free slot. */
  scheduledAt?: string;
};
export type ReviewedRevisionRequest = {
  /** The revision that was on screen. */
  revision: number;
};
export type NewReviewCommentRequest = {
  text: string;
  isInternal?: boolean;
};
export type DuplicateRequest = {
  /** The id of the copy. */
  id?: string;
  channelId: string;
};
export type HistoryEntry = {
  id: string;
  kind:
    | 'submitted'
    | 'sent_to_client'
    | 'approved'
    | 'changes_requested'
    | 'comment';
  createdAt: string;
  authorName: string;
  isByClient: boolean;
  isSuperseded: boolean;
  text: string;
  isInternal: boolean;
};
export type History = {
  results: HistoryEntry[];
};
export type ManualPublicationRequest = {
  revision: number;
};
export type OpeningLineChoiceRequest = {
  /** The revision that was edited. */
  baseRevision: number;
  index: number;
};
export type PromptRecord = {
  id: string;
  createdAt: string;
  /** The system message; it holds no user text. */
  instructions: string;
  /** The user message, a masked JSON document. */
  sentText: string;
  hiddenCounts: HiddenCount[];
};
export type PromptRecordList = {
  results: PromptRecord[];
};
export type Publication = {
  phase:
    | 'unapproved'
    | 'waiting'
    | 'paused'
    | 'needs_reconnect'
    | 'not_connected'
    | 'due_by_hand'
    | 'publishing'
    | 'retrying'
    | 'published'
    | 'failed'
    | 'outcome_unknown';
  reason:
    | (
        | 'access_denied'
        | 'api_version_retired'
        | 'app_not_approved'
        | 'content_rejected'
        | 'credential_expired'
        | 'daily_limit_reached'
        | 'duplicate_post'
        | 'media_processing'
        | 'media_rejected'
        | 'media_unreachable'
        | 'options_rejected'
        | 'outcome_unknown'
        | 'provider_rejected'
        | 'provider_unavailable'
        | 'rate_limited'
        | 'text_too_long'
        | 'approval_missing'
        | 'brand_paused'
        | 'internal_error'
        | 'missed'
        | 'plan_expired'
        | null
      )
    | null;
  retryAt: string | null;
  /** What the member may do, the recommended action first. */
  actions: (
    'connect' | 'reconnect' | 'retry' | 'reschedule' | 'share' | 'mark_posted'
  )[];
};
export type PlaceholderReplacementRequest = {
  /** The revision that was edited. */
  baseRevision: number;
  placeholder: string;
  replacement: string;
};
export type ChangeRequestRequest = {
  /** The revision that was on screen. */
  revision: number;
  comment: string;
};
export type PostRetryRequest = {
  revision: number;
  /** The user has checked that the post is not on the network. */
  isConfirmedAbsent?: boolean;
};
export type PostChangesRequest = {
  /** The revision that was edited. */
  baseRevision: number;
  text?: string;
  channelId?: string;
  mediaIds?: string[];
  networkOptions?: NetworkOptionsRequest;
};
export type RewriteRequest = {
  /** The revision that was edited. */
  baseRevision: number;
  kind: 'shorter' | 'more_personal' | 'custom';
  instruction?: string;
};
export type PostSlotRequest = {
  /** In the brand's time zone. */
  localDate: string;
};
export type PostTextCardRequest = {
  revision: number;
};
export type PostTimeRequest = {
  /** In the brand's time zone. */
  localDate: string;
  /** In the brand's time zone. */
  localTime: string;
  /** Overrides the warning of `time_needs_confirmation`. */
  isConfirmed?: boolean;
};
export type BaseRevisionRequest = {
  /** The revision that was edited. */
  baseRevision: number;
};
export type SentPost = {
  id: string;
  channelId: string;
  status:
    | 'draft'
    | 'in_review'
    | 'changes_requested'
    | 'approved_1'
    | 'approved'
    | 'scheduled'
    | 'published'
    | 'failed';
  scheduledAt: string;
  timeReason: 'default_time' | 'best_hour' | 'manual' | 'immediate';
};
export type SentPostList = {
  results: SentPost[];
};
export type QuickPostTargetRequest = {
  channelId: string;
  networkOptions?: NetworkOptionsRequest;
};
export type QuickPostRequest = {
  targets: QuickPostTargetRequest[];
  text: string;
  mediaIds: string[];
  scheduledAt?: string;
  idempotencyKey: string;
  timing: 'now' | 'next_slot' | 'manual';
};
export type ChannelCheck = {
  channelId: string;
  maxTextLength: number;
  blockers: Blocker[];
};
export type BrandTimeWarning = {
  brandId: string;
  kind: 'holiday' | 'travel' | 'blocked' | 'non_posting_day';
  /** Of the holiday or the city. */
  name: string;
};
export type QuickPostCheck = {
  channels: ChannelCheck[];
  timeWarnings: BrandTimeWarning[];
};
export type QuickPostContentRequest = {
  targets: QuickPostTargetRequest[];
  text: string;
  mediaIds: string[];
  scheduledAt?: string;
};
export type Report = {
  id: string;
  month: string;
  /** Null for the whole workspace. */
  brandId: string | null;
  status: 'building' | 'ready' | 'failed';
  builtAt: string | null;
  fileName: string;
  /** Requires the bearer token. */
  pdfUrl: string | null;
};
export type ReportList = {
  results: Report[];
};
export type ReviewLink = {
  id: string;
  token: string;
  url: string;
  expiresAt: string;
  brandId: string;
  brandName: string;
  timezone: string;
  creatorName: string;
  postCount: number;
  approvedCount: number;
  firstScheduledAt: string | null;
  lastScheduledAt: string | null;
};
export type ReviewLinkList = {
  results: ReviewLink[];
};
export type ReviewLinkAddress = {
  id: string;
  token: string;
  url: string;
  expiresAt: string;
};
export type CreatedReviewLink = {
  results: ReviewResult[];
  refusals: Refusal[];
  /** Null if every post is refused. */
  link: ReviewLinkAddress | null;
};
export type ReviewQueueItem = {
  id: string;
  revision: number;
  brandId: string;
  brandName: string;
  timezone: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  status:
    | 'draft'
    | 'in_review'
    | 'changes_requested'
    | 'approved_1'
    | 'approved'
    | 'scheduled'
    | 'published'
    | 'failed';
  scheduledAt: string;
  title: string;
  text: string;
  media: Media[];
  blockers: Blocker[];
  isWithClient: boolean;
  isLate: boolean;
};
export type ReviewQueue = {
  results: ReviewQueueItem[];
};
export type ClientComment = {
  author: string;
  isByClient: boolean;
  text: string;
  createdAt: string;
};
export type ClientPost = {
  id: string;
  revision: number;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  title: string;
  text: string;
  media: Media[];
  scheduledAt: string;
  state:
    'waiting' | 'approved' | 'changes_requested' | 'revising' | 'published';
  isOutdated: boolean;
  isChangedSinceDecision: boolean;
  isScheduled: boolean;
  canApprove: boolean;
  canRequestChanges: boolean;
  comments: ClientComment[];
};
export type ClientReview = {
  workspaceName: string;
  whiteLabelColor: string;
  whiteLabelLogoUrl: string | null;
  brandName: string;
  language: string;
  timezone: string;
  expiresAt: string;
  posts: ClientPost[];
};
export type ClientApprovalRequest = {
  author?: string;
  postId: string;
  text?: string;
  /** The revision that was on screen. */
  revision: number;
};
export type ClientBatchApprovalRequest = {
  author?: string;
  posts: RevisionReferenceRequest[];
};
export type NewClientCommentRequest = {
  author?: string;
  postId: string;
  text: string;
};
export type ClientChangeRequestRequest = {
  author?: string;
  postId: string;
  text: string;
  /** The revision that was on screen. */
  revision: number;
};
export type SensitiveTerm = {
  text: string;
  rule: 'always_hide' | 'never_hide';
  id: string;
};
export type SensitiveTermList = {
  results: SensitiveTerm[];
  /** Names from connected sources. */
  sourceTermCount: number;
};
export type NewSensitiveTermRequest = {
  text: string;
  rule: 'always_hide' | 'never_hide';
};
export type SourceAuthorizationRequest = {
  provider:
    | 'google_calendar'
    | 'microsoft_calendar'
    | 'caldav'
    | 'ics'
    | 'gmail'
    | 'microsoft_mail'
    | 'imap'
    | 'hubspot'
    | 'pipedrive'
    | 'notion'
    | 'feed';
};
export type SourceProvider = {
  provider:
    | 'google_calendar'
    | 'microsoft_calendar'
    | 'caldav'
    | 'ics'
    | 'gmail'
    | 'microsoft_mail'
    | 'imap'
    | 'hubspot'
    | 'pipedrive'
    | 'notion'
    | 'feed';
  kind: 'mail' | 'calendar' | 'crm' | 'notes' | 'news';
  isConfigured: boolean;
};
export type SourceProviderList = {
  results: SourceProvider[];
};
export type Source = {
  id: string;
  provider:
    | 'google_calendar'
    | 'microsoft_calendar'
    | 'caldav'
    | 'ics'
    | 'gmail'
    | 'microsoft_mail'
    | 'imap'
    | 'hubspot'
    | 'pipedrive'
    | 'notion'
    | 'feed';
  kind: 'mail' | 'calendar' | 'crm' | 'notes' | 'news';
  accountName: string;
  brandIds: string[];
  status: 'connected' | 'expired' | 'error';
  failureReason:
    | (
        | 'credential_expired'
        | 'link_revoked'
        | 'provider_unavailable'
        | 'provider_rejected'
        | 'rate_limited'
        | 'invalid_url'
        | 'host_not_found'
        | 'address_not_public'
        | 'tls_required'
        | 'invalid_certificate'
        | 'response_too_large'
        | 'not_a_calendar'
        | 'not_caldav'
        | 'no_calendars'
        | 'not_a_feed'
        | null
      )
    | null;
  lastSyncAt: string | null;
  isSyncing: boolean;
  isPartial: boolean;
  eventCount: number;
  connectedBy: string;
  isOwn: boolean;
  canManage: boolean;
};
export type SourceList = {
  results: Source[];
};
export type NewSourceRequest = {
  provider:
    | 'google_calendar'
    | 'microsoft_calendar'
    | 'caldav'
    | 'ics'
    | 'gmail'
    | 'microsoft_mail'
    | 'imap'
    | 'hubspot'
    | 'pipedrive'
    | 'notion'
    | 'feed';
  brandIds: string[];
  /** For OAuth. */
  resultId?: string;
  /** For caldav, ics and feed. */
  url?: string;
  /** For imap. */
  host?: string;
  /** For imap. */
  port?: number;
  /** For caldav and imap. */
  username?: string;
  /** For caldav and imap. */
  password?: string;
};
export type SourceBrandsRequest = {
  brandIds: string[];
};
export type SourceCredentialRequest = {
  /** For OAuth. */
  resultId?: string;
  /** For caldav, ics and feed. */
  url?: string;
  /** For imap. */
  host?: string;
  /** For imap. */
  port?: number;
  /** For caldav and imap. */
  username?: string;
  /** For caldav and imap. */
  password?: string;
};
export type SourceLogin = {
  url?: string;
  host?: string;
  port?: number;
  username?: string;
};
export type SourceEvent = {
  id: string;
  title: string;
  date: string;
};
export type SourceDetails = {
  /** The form's values other than its secret. */
  login: SourceLogin;
  /** The stored events nearest to now. */
  events: SourceEvent[];
};
export type ChannelGap = {
  channelId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  reason:
    | 'not_provided'
    | 'not_connected'
    | 'not_linked'
    | 'withheld'
    | 'pending'
    | 'no_analytics'
    | 'no_tracked_link';
};
export type MetricSummary = {
  metric: 'reach' | 'reactions' | 'comments' | 'followers' | 'web_visits';
  value: number | null;
  previousValue: number | null;
  dailyValues: (number | null)[];
  previousDailyValues: (number | null)[];
  /** The channels that `value` does not cover. */
  gaps: ChannelGap[];
};
export type RankedTopic = {
  topic: string;
  reactionRate: number;
  sampleCount: number;
};
export type RankedOpeningLine = {
  postId: string;
  text: string;
  reactionRate: number;
  reach: number;
  webVisits: number | null;
};
export type Rankings = {
  sampleCount: number;
  topics: RankedTopic[];
  openingLines: RankedOpeningLine[];
};
export type Stats = {
  startDate: string;
  endDate: string;
  postCount: number;
  metrics: MetricSummary[];
  rankings: Rankings;
};
export type PostFigure = {
  metric: 'reach' | 'reactions' | 'comments' | 'followers' | 'web_visits';
  value: number | null;
  gapReason:
    | (
        | 'not_provided'
        | 'not_connected'
        | 'not_linked'
        | 'withheld'
        | 'pending'
        | 'no_analytics'
        | 'no_tracked_link'
        | null
      )
    | null;
};
export type PostResult = {
  postId: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  brandName: string;
  openingLine: string;
  localDate: string;
  views: number | null;
  figures: PostFigure[];
};
export type PostResultPage = {
  results: PostResult[];
  nextOffset: number | null;
};
export type PostMove = {
  postId: string;
  movedFrom: string;
  /** False for a blocked day. */
  isForTravel: boolean;
};
export type FlaggedPost = {
  postId: string;
  cityName: string;
};
export type TravelNotices = {
  moves: PostMove[];
  flaggedPosts: FlaggedPost[];
};
export type UpcomingPost = {
  id: string;
  scheduledAt: string;
  timezone: string;
  brandName: string;
  network:
    | 'linkedin_profile'
    | 'linkedin_page'
    | 'fb_page'
    | 'instagram'
    | 'tiktok'
    | 'youtube'
    | 'scheduler';
  firstLine: string;
};
export type UpcomingPostList = {
  results: UpcomingPost[];
};
export type WeekSelectionRequest = {
  /** Without it, every brand. */
  brandId?: string;
  /** Any date stands for the week that contains it. */
  weekStart: string;
};
export type OpeningWeek = {
  weekStart: string;
};
export type UnavailableDate = {
  localDate: string;
  kind: 'holiday' | 'travel' | 'blocked';
  name: string;
};
export type WeekOverview = {
  weekStart: string;
  /** Excludes the channels of paused brands. */
  channelCount: number;
  freeSlots: FreeSlot[];
  unavailableDays: UnavailableDate[];
  job: GenerationJob | null;
};
export type Workspace = {
  id: string;
  name: string;
  twoStepApproval: boolean;
  whiteLabelColor: string;
  whiteLabelLogoUrl: string | null;
};
export type PatchedWorkspaceSettingsRequest = {
  name?: string;
  twoStepApproval?: boolean;
  whiteLabelColor?: string;
};
export type LogoUploadRequest = {
  file: Blob;
};
export type OwnershipTransferRequest = {
  userId: string;
};
export const {
  useDeleteAccountMutation,
  useCreateExportLinkMutation,
  useDownloadExportQuery,
  useLazyDownloadExportQuery,
  useStartAnalyticsAuthorizationMutation,
  useListAnalyticsPropertiesMutation,
  useListAnalyticsConnectionsQuery,
  useLazyListAnalyticsConnectionsQuery,
  useApprovePostsMutation,
  useRequestCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
  useGetBillingStatusQuery,
  useLazyGetBillingStatusQuery,
  useReceiveBillingWebhookMutation,
  useBlockDayMutation,
  useUnblockDayMutation,
  useGetBrandOptionsQuery,
  useLazyGetBrandOptionsQuery,
  useListBrandsQuery,
  useLazyListBrandsQuery,
  useCreateBrandMutation,
  useUpdateBrandMutation,
  useConnectAnalyticsMutation,
  useDisconnectAnalyticsMutation,
  useGetVoiceProfileQuery,
  useLazyGetVoiceProfileQuery,
  useUpdateVoiceProfileMutation,
  useResetLearnedEditsMutation,
  useImportPostExportMutation,
  useListVoiceSamplesQuery,
  useLazyListVoiceSamplesQuery,
  useImportPastedPostsMutation,
  useDeleteAllVoiceSamplesMutation,
  useDeleteVoiceSampleMutation,
  useGetCalendarQuery,
  useLazyGetCalendarQuery,
  useStartChannelAuthorizationMutation,
  useListAuthorizedAccountsMutation,
  useListChannelConnectionsQuery,
  useLazyListChannelConnectionsQuery,
  useConnectAccountsMutation,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useCreateChannelMutation,
  useRemoveChannelMutation,
  useDisconnectChannelMutation,
  useImportChannelHistoryMutation,
  useGetTikTokCreatorQuery,
  useLazyGetTikTokCreatorQuery,
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useListCompetitorsQuery,
  useLazyListCompetitorsQuery,
  useAddCompetitorMutation,
  useRemoveCompetitorMutation,
  useGetDesignConnectionQuery,
  useLazyGetDesignConnectionQuery,
  useConnectDesignToolMutation,
  useDisconnectDesignToolMutation,
  useStartDesignAuthorizationMutation,
  useStartDesignExportMutation,
  useImportDesignExportMutation,
  useListDesignsQuery,
  useLazyListDesignsQuery,
  useRegisterDeviceMutation,
  useListFreeSlotsQuery,
  useLazyListFreeSlotsQuery,
  useGetGenerationJobQuery,
  useLazyGetGenerationJobQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListHolidayRegionsQuery,
  useLazyListHolidayRegionsQuery,
  useListIdeasQuery,
  useLazyListIdeasQuery,
  useCreateIdeaMutation,
  useGetIdeaQuery,
  useLazyGetIdeaQuery,
  useAcceptIdeaMutation,
  useAssignIdeaMutation,
  useDismissIdeaMutation,
  useRestoreIdeaMutation,
  useSplitIdeaMutation,
  useEditIdeaTextMutation,
  useListInboxCommentsQuery,
  useLazyListInboxCommentsQuery,
  useDismissInboxCommentMutation,
  useRestoreInboxCommentMutation,
  useSaveReplyDraftMutation,
  useSendReplyMutation,
  useSuggestReplyMutation,
  useGetInboxSummaryQuery,
  useLazyGetInboxSummaryQuery,
  useListInvitationsQuery,
  useLazyListInvitationsQuery,
  useInviteMemberMutation,
  useCancelInvitationMutation,
  useGetLocationSettingsQuery,
  useLazyGetLocationSettingsQuery,
  useAddStayMutation,
  useDeleteLocationMutation,
  useReportDeviceReadingMutation,
  useDeleteDeviceReadingMutation,
  useSetHomeCityMutation,
  useRejectPlaceMutation,
  usePreviewMaskingMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useListReceivedInvitationsQuery,
  useLazyListReceivedInvitationsQuery,
  useDeclineInvitationMutation,
  useAcceptInvitationMutation,
  useUploadMediaMutation,
  useGetMediaLimitsQuery,
  useLazyGetMediaLimitsQuery,
  useDescribeImageMutation,
  useGetFramingOptionsQuery,
  useLazyGetFramingOptionsQuery,
  useFrameImageMutation,
  useCreateTextCardMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useListNetworkLimitsQuery,
  useLazyListNetworkLimitsQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetNotionExportQuery,
  useLazyGetNotionExportQuery,
  useConnectNotionExportMutation,
  useDisconnectNotionExportMutation,
  useStartNotionExportAuthorizationMutation,
  useListNotionPagesMutation,
  useRunNotionExportMutation,
  useListPostsQuery,
  useLazyListPostsQuery,
  useCreatePostMutation,
  useGetPostQuery,
  useLazyGetPostQuery,
  useDeletePostMutation,
  useApprovePostMutation,
  useDismissCityFlagsMutation,
  useAddReviewCommentMutation,
  useDismissPostMaterialMutation,
  useDuplicatePostMutation,
  useGetPostHistoryQuery,
  useLazyGetPostHistoryQuery,
  useMarkPostPublishedMutation,
  useChooseOpeningLineMutation,
  useRevertPostMoveMutation,
  useListPromptRecordsQuery,
  useLazyListPromptRecordsQuery,
  useGetPublicationQuery,
  useLazyGetPublicationQuery,
  useReplacePlaceholderMutation,
  useRequestChangesMutation,
  useRetryPostMutation,
  useSavePostRevisionMutation,
  useRewritePostMutation,
  useMovePostToSlotMutation,
  useSubmitPostMutation,
  useAttachTextCardMutation,
  useSetPostTimeMutation,
  useUndoPostRevisionMutation,
  useWithdrawPostMutation,
  useSendQuickPostMutation,
  useCheckQuickPostMutation,
  useDownloadReportQuery,
  useLazyDownloadReportQuery,
  useListReportsQuery,
  useLazyListReportsQuery,
  useListMonthReportsQuery,
  useLazyListMonthReportsQuery,
  useBuildReportsMutation,
  useListReviewLinksQuery,
  useLazyListReviewLinksQuery,
  useCreateReviewLinkMutation,
  useRevokeReviewLinkMutation,
  useGetReviewQueueQuery,
  useLazyGetReviewQueueQuery,
  useGetClientReviewQuery,
  useLazyGetClientReviewQuery,
  useApproveAsClientMutation,
  useApproveAllAsClientMutation,
  useCommentAsClientMutation,
  useRequestChangesAsClientMutation,
  useListSensitiveTermsQuery,
  useLazyListSensitiveTermsQuery,
  useAddSensitiveTermMutation,
  useRemoveSensitiveTermMutation,
  useStartSourceAuthorizationMutation,
  useListSourceProvidersQuery,
  useLazyListSourceProvidersQuery,
  useListSourcesQuery,
  useLazyListSourcesQuery,
  useConnectSourceMutation,
  useDisconnectSourceMutation,
  useAssignSourceBrandsMutation,
  useReconnectSourceMutation,
  useGetSourceDetailsQuery,
  useLazyGetSourceDetailsQuery,
  useSyncSourceMutation,
  useGetStatsQuery,
  useLazyGetStatsQuery,
  useListPostResultsQuery,
  useLazyListPostResultsQuery,
  useSubmitPostsMutation,
  useGetTravelNoticesQuery,
  useLazyGetTravelNoticesQuery,
  useListUpcomingPostsQuery,
  useLazyListUpcomingPostsQuery,
  useGenerateWeekMutation,
  useGetOpeningWeekQuery,
  useLazyGetOpeningWeekQuery,
  useGetWeekOverviewQuery,
  useLazyGetWeekOverviewQuery,
  useGetWorkspaceQuery,
  useLazyGetWorkspaceQuery,
  useUpdateWorkspaceMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useTransferOwnershipMutation,
} = injectedRtkApi;
