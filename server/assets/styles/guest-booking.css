.container.guest-booking {
  max-width: 980px;
}

.guest-booking-status {
  display: flex;
  gap: 14px;
  margin-bottom: 4px;
}

.guest-booking-status .icon-well {
  width: 48px;
  height: 48px;
  border-radius: 50%;
  font-size: 1.375rem;
}

.guest-booking .card-cover {
  aspect-ratio: 5 / 2;
  object-position: 50% 62%;
}

.guest-booking-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 250px), 1fr));
  gap: 16px;
}

.amount-rows {
  font-size: 0.9375rem;
}

.amount-rows > div {
  padding-block: 9px;
  border-top: 1px solid var(--border);
}

.amount-rows > div:last-child {
  padding-bottom: 0;
}

@media (min-width: 800px) {
  .stack.guest-booking-columns {
    grid-template-columns: minmax(0, 1fr) 340px;
    align-items: start;
    gap: 20px;
  }

  .guest-booking-payment {
    grid-area: 1 / 2;
  }

  .guest-booking-columns > :not(.guest-booking-payment) {
    grid-column: 1;
  }
}
