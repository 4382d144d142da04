export class NamedOptionDto {
  id: string;
  name: string;
}

export class BusinessOptionsDto {
  timeZones: NamedOptionDto[];
  currencies: NamedOptionDto[];
}
