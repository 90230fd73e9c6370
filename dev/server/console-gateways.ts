import type { Mail, Mailer, Sms, SmsGateway } from '@tebdila/server/gateways/gateway-types';

export class ConsoleSmsGateway implements SmsGateway {
  async sendSms({ to, text }: Sms): Promise<void> {
    console.log(`SMS to ${to}: ${text}`);
  }
}

export class ConsoleMailer implements Mailer {
  async sendMail({ to, subject, text }: Mail): Promise<void> {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  }
}
