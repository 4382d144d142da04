import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppConfig } from '../common/config/app-config.js';
import { StartupError } from '../common/errors/startup-error.js';
import type { JobDefinition } from '../common/jobs/job-definition.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import { generateToken } from '../common/security/tokens.js';
import type { EncodedPhoto } from './encode-photo.js';
import { getPhotoFileName, PHOTO_SIZES } from './photo-sizes.js';

const REMOVE_MEDIA_JOB: JobDefinition<{ directory: string }> = { name: 'remove_media' };

async function createWritableDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `MEDIA_DIRECTORY must be a writable directory: ${(error as Error).message}`,
    );
  }
}

/**
 * Keeps photo files in `<media directory>/<business id>/<random token>/`. Removal is a job, so
 * files outlive a transaction that rolls back.
 */
@Injectable()
export class MediaStorage implements OnModuleInit {
  constructor(
    private readonly config: AppConfig,
    private readonly jobQueue: JobQueue,
    private readonly jobRunner: JobRunner,
  ) {}

  async onModuleInit(): Promise<void> {
    await createWritableDirectory(this.config.mediaDirectory);
    this.jobRunner.registerHandler(REMOVE_MEDIA_JOB, ({ directory }) =>
      rm(join(this.config.mediaDirectory, directory), { recursive: true, force: true }),
    );
  }

  /** Returns the storage path of the new files. */
  async writePhotoFiles(businessId: string, photo: EncodedPhoto): Promise<string> {
    const storagePath = `${businessId}/${generateToken()}`;
    const directory = join(this.config.mediaDirectory, storagePath);
    await mkdir(directory, { recursive: true });
    await Promise.all(
      PHOTO_SIZES.map((size) =>
        writeFile(join(directory, getPhotoFileName(size)), photo[size].data),
      ),
    );
    return storagePath;
  }

  removePhotoFiles(storagePath: string): Promise<void> {
    return this.jobQueue.enqueueJob(REMOVE_MEDIA_JOB, { directory: storagePath });
  }

  removeBusinessMedia(businessId: string): Promise<void> {
    return this.jobQueue.enqueueJob(REMOVE_MEDIA_JOB, { directory: businessId });
  }
}
