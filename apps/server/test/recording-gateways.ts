import type { Mail, Push, Sms } from '../src/gateways/gateway-types';

export class RecordingSmsGateway {
  readonly sentMessages: Sms[] = [];

  async sendSms(sms: Sms) {
    this.sentMessages.push(sms);
  }
}

export class RecordingMailer {
  readonly sentMessages: Mail[] = [];

  async sendMail(mail: Mail) {
    this.sentMessages.push(mail);
  }
}

export class RecordingPushGateway {
  readonly sentMessages: Push[] = [];

  async sendPush(push: Push) {
    this.sentMessages.push(push);
  }
}
