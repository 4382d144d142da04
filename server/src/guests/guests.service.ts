import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import type { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { ConflictError, NotFoundError } from '../common/errors/api-error.js';
import type {
  BookingGuestDto,
  GuestContactDto,
  GuestDto,
  GuestPageDto,
  UpdateGuestDto,
} from './dto/guest.dto.js';
import { GuestsRepository, type StoredGuest } from './guests.repository.js';

@Injectable()
export class GuestsService {
  constructor(private readonly guestsRepository: GuestsRepository) {}

  listGuests(member: Member, query: SearchPageQueryDto): Promise<GuestPageDto> {
    return this.guestsRepository.listGuests(member, query);
  }

  async getGuest(member: Member, guestId: string): Promise<GuestDto> {
    const guest = await this.guestsRepository.findGuest(member, guestId);
    if (!guest) throw new NotFoundError('Guest', guestId);
    return guest;
  }

  async updateGuest(member: Member, guestId: string, changes: UpdateGuestDto): Promise<GuestDto> {
    const { id } = await this.getGuest(member, guestId);
    const emailOwner = changes.email
      ? await this.guestsRepository.findGuestByEmail(member.businessId, changes.email)
      : undefined;
    if (emailOwner && emailOwner.id !== id) {
      throw new ConflictError('GUEST_EMAIL_TAKEN', `email belongs to guest ${emailOwner.id}`);
    }
    await this.guestsRepository.updateGuest(member.businessId, id, changes);
    return this.getGuest(member, id);
  }

  /** Matches a guest by email or creates one. Stored details are never overwritten. */
  findOrCreateGuest(businessId: string, contact: GuestContactDto): Promise<StoredGuest> {
    return this.guestsRepository.findOrInsertGuest(businessId, contact);
  }

  /**
   * Returns the guest of a booking that a member entered. Entered contact details update the
   * guest; blank ones erase nothing, and the stored name is kept.
   */
  async saveBookingGuest(member: Member, contact: BookingGuestDto): Promise<StoredGuest> {
    const changes = { phone: contact.phone ?? undefined, email: contact.email ?? undefined };
    if (contact.id) return this.updateGuest(member, contact.id, changes);

    const guest = await this.findOrCreateGuest(member.businessId, contact);
    const hasNewPhone = changes.phone !== undefined && changes.phone !== guest.phone;
    return hasNewPhone ? this.updateGuest(member, guest.id, { phone: changes.phone }) : guest;
  }
}
