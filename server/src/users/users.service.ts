import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { BusinessesService } from '../businesses/businesses.service.js';
import { ConflictError } from '../common/errors/api-error.js';
import { generateToken } from '../common/security/tokens.js';
import type { AccountDto, UserDto } from './dto/user.dto.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class UsersService {
  /** Verified for an unknown email, so that the response time does not reveal registration. */
  private readonly placeholderHash = hash(generateToken());

  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly businessesService: BusinessesService,
  ) {}

  async createUser(email: string, password: string, displayName: string): Promise<UserDto> {
    const passwordHash = await hash(password);
    const user = await this.usersRepository.insertUser({ email, displayName, passwordHash });
    if (!user) throw new ConflictError('EMAIL_TAKEN', 'email is already registered');
    return user;
  }

  getUser(userId: string): Promise<UserDto> {
    return this.usersRepository.getUser(userId);
  }

  async getAccount(userId: string): Promise<AccountDto> {
    const [user, memberships] = await Promise.all([
      this.usersRepository.getUser(userId),
      this.businessesService.listMemberships(userId),
    ]);
    return { user, memberships };
  }

  async findUserIdByEmail(email: string): Promise<string | undefined> {
    return (await this.usersRepository.findCredentials(email))?.userId;
  }

  async findUserIdByCredentials(email: string, password: string): Promise<string | undefined> {
    const credentials = await this.usersRepository.findCredentials(email);
    const passwordHash = credentials?.passwordHash ?? (await this.placeholderHash);
    return (await verify(passwordHash, password)) ? credentials?.userId : undefined;
  }

  markEmailVerified(userId: string): Promise<void> {
    return this.usersRepository.markEmailVerified(userId);
  }

  async setPassword(userId: string, password: string): Promise<void> {
    await this.usersRepository.updatePasswordHash(userId, await hash(password));
  }
}
