import { Injectable } from '@nestjs/common';
import { BusinessesService } from '../businesses/businesses.service.js';
import { BadRequestError, ConflictError } from '../common/errors/api-error.js';
import { generateToken } from '../common/security/tokens.js';
import type { AccountDto, UserDto } from './dto/user.dto.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import { UsersRepository } from './users.repository.js';

class EmailTakenError extends ConflictError {
  constructor() {
    super('EMAIL_TAKEN', 'email is already registered');
  }
}

@Injectable()
export class UsersService {
  /** Verified for an unknown email, so that the response time does not reveal registration. */
  private readonly placeholderHash = hashPassword(generateToken());

  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly businessesService: BusinessesService,
  ) {}

  async createUser(email: string, password: string, displayName: string): Promise<UserDto> {
    const passwordHash = await hashPassword(password);
    const user = await this.usersRepository.insertUser({ email, displayName, passwordHash });
    if (!user) throw new EmailTakenError();
    return user;
  }

  getUser(userId: string): Promise<UserDto> {
    return this.usersRepository.getUser(userId);
  }

  async getAccount(userId: string): Promise<AccountDto> {
    const [user, memberships, hasPendingInvite] = await Promise.all([
      this.usersRepository.getUser(userId),
      this.businessesService.listMemberships(userId),
      this.usersRepository.hasPendingInvite(userId),
    ]);
    return { user, memberships, hasPendingInvite };
  }

  async findUserIdByEmail(email: string): Promise<string | undefined> {
    return (await this.usersRepository.findCredentials(email))?.userId;
  }

  async findUserIdByCredentials(email: string, password: string): Promise<string | undefined> {
    const credentials = await this.usersRepository.findCredentials(email);
    const passwordHash = credentials?.passwordHash ?? (await this.placeholderHash);
    return (await verifyPassword(passwordHash, password)) ? credentials?.userId : undefined;
  }

  /** Throws a 400, because a 401 tells clients that the session has ended. */
  async assertPassword(userId: string, password: string): Promise<void> {
    const { email } = await this.getUser(userId);
    if ((await this.findUserIdByCredentials(email, password)) !== userId) {
      throw new BadRequestError('WRONG_PASSWORD', 'password does not match the account');
    }
  }

  markEmailVerified(userId: string, email: string): Promise<void> {
    return this.usersRepository.markEmailVerified(userId, email);
  }

  async setPassword(userId: string, password: string): Promise<void> {
    await this.usersRepository.updatePasswordHash(userId, await hashPassword(password));
  }

  setDisplayName(userId: string, displayName: string): Promise<UserDto> {
    return this.usersRepository.updateDisplayName(userId, displayName);
  }

  async setEmail(userId: string, email: string): Promise<UserDto> {
    const user = await this.usersRepository.updateEmail(userId, email);
    if (!user) throw new EmailTakenError();
    return user;
  }

  setPushToken(userId: string, pushToken: string | null): Promise<void> {
    return this.usersRepository.updatePushToken(userId, pushToken);
  }

  /** Removes the personal data and frees the email. The row stays for the records that refer to it. */
  anonymizeUser(userId: string): Promise<void> {
    return this.usersRepository.anonymizeUser(userId);
  }
}
