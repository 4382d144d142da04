import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { CalendarSourcesRepository } from './calendar-sources.repository.js';
import type {
  CalendarSourceDto,
  CreateCalendarSourceDto,
  UpdateCalendarSourceDto,
} from './dto/calendar-source.dto.js';
import { normalizeFeedUrl } from './feeds/normalize-feed-url.js';
import { GoogleConnectionService } from './google/google-connection.service.js';
import { SyncScheduler } from './sync/sync-scheduler.js';
import { SyncService } from './sync/sync.service.js';

const MAX_FEED_COUNT = 50;

function assertIsFeed({ id, kind }: CalendarSourceDto): void {
  if (kind === 'ical') return;
  throw new BadRequestError(
    'NOT_A_FEED',
    `CalendarSource ${id} has kind ${kind}: only enabled and ignoreFreeAllDay can change`,
  );
}

function assertUrlIsNew(url: string, sources: CalendarSourceDto[]): void {
  const duplicate = sources.find((source) => source.url === url);
  if (!duplicate) return;
  throw new ConflictError('FEED_ALREADY_CONNECTED', `CalendarSource ${duplicate.id} has this url`);
}

/** Sources belong to a user, not to a business, because busy time follows the person. */
@Injectable()
export class CalendarSourcesService {
  constructor(
    private readonly database: Database,
    private readonly sourcesRepository: CalendarSourcesRepository,
    private readonly googleConnectionService: GoogleConnectionService,
    private readonly syncScheduler: SyncScheduler,
    private readonly syncService: SyncService,
  ) {}

  listSources(userId: string): Promise<CalendarSourceDto[]> {
    return this.sourcesRepository.listSources(userId);
  }

  async getSource(userId: string, sourceId: string): Promise<CalendarSourceDto> {
    const source = await this.sourcesRepository.findSource(userId, sourceId);
    if (!source) throw new NotFoundError('CalendarSource', sourceId);
    return source;
  }

  async createFeed(member: Member, request: CreateCalendarSourceDto): Promise<CalendarSourceDto> {
    const url = normalizeFeedUrl(request.url);
    const feeds = (await this.listSources(member.userId)).filter(({ kind }) => kind === 'ical');
    assertUrlIsNew(url, feeds);
    if (feeds.length >= MAX_FEED_COUNT) {
      throw new BadRequestError('TOO_MANY_FEEDS', `A user has at most ${MAX_FEED_COUNT} feeds`);
    }
    return this.database.runInTransaction(async () => {
      const source = await this.sourcesRepository.insertFeed(member, request.name, url);
      await this.syncScheduler.enqueueSource(source.id);
      return source;
    });
  }

  async updateSource(
    userId: string,
    sourceId: string,
    changes: UpdateCalendarSourceDto,
  ): Promise<CalendarSourceDto> {
    const source = await this.getSource(userId, sourceId);
    if (changes.name || changes.url) assertIsFeed(source);
    const url = changes.url && normalizeFeedUrl(changes.url);
    const hasNewUrl = url !== undefined && url !== source.url;
    if (hasNewUrl) assertUrlIsNew(url, await this.listSources(userId));

    return this.database.runInTransaction(async () => {
      await this.sourcesRepository.updateSource(sourceId, { ...changes, url });
      if (hasNewUrl || changes.enabled || changes.ignoreFreeAllDay !== undefined) {
        await this.syncScheduler.enqueueSource(sourceId);
      }
      return this.getSource(userId, sourceId);
    });
  }

  async deleteFeed(userId: string, sourceId: string): Promise<void> {
    assertIsFeed(await this.getSource(userId, sourceId));
    await this.sourcesRepository.deleteSource(sourceId);
  }

  async syncSource(userId: string, sourceId: string): Promise<CalendarSourceDto> {
    const { id } = await this.getSource(userId, sourceId);
    await this.syncService.syncSource(id);
    return this.getSource(userId, id);
  }

  async syncAllSources(member: Member): Promise<CalendarSourceDto[]> {
    await this.googleConnectionService.refreshCalendarList(member);
    const sources = await this.listSources(member.userId);
    await Promise.all(sources.map(({ id }) => this.syncService.syncSource(id)));
    return this.listSources(member.userId);
  }

  async removeUserConnections(userId: string): Promise<void> {
    await this.googleConnectionService.disconnectAccount(userId);
    await this.sourcesRepository.deleteUserSources(userId, 'ical');
  }
}
