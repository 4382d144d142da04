export interface DateSelection {
  /** The selected date. The month or week on screen is the one that contains it. */
  date: string;
  today: string;
  onSelectDate: (date: string) => void;
}

export interface CalendarViewProps extends DateSelection {
  /** The member whose schedule is shown, or undefined for everyone's. */
  userId: string | undefined;
}
