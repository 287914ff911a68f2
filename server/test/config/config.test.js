import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';

const DATABASE_URL = 'postgres://db.example.org/conferwell';

describe('loadConfig', () => {
  it('needs only DATABASE_URL', () => {
    expect(loadConfig({ DATABASE_URL })).toMatchObject({
      port: 3000,
      trustProxy: false,
      readRateLimitPerMinute: 6_000,
      maxConcurrentRequestsPerUser: 64,
      writeRateLimitPerMinute: 60,
      authRateLimitPerMinute: 120,
      smtpUrl: undefined,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ DATABASE_URL, PORT: '', SMTP_URL: '' })).toEqual(
      loadConfig({ DATABASE_URL }),
    );
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://db.example.org/conferwell'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUST_PROXY', 'yes'],
    ['READ_RATE_LIMIT_PER_MINUTE', '-1'],
    ['MAX_CONCURRENT_REQUESTS_PER_USER', '0'],
    ['WRITE_RATE_LIMIT_PER_MINUTE', '0'],
    ['AUTH_RATE_LIMIT_PER_MINUTE', '1.5'],
    ['PUSH_GATEWAY_URL', 'push.example.org'],
    ['SMTP_URL', 'https://mail.example.org'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });

  it.each([
    ['1', 1],
    ['10', 10],
    ['False', false],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('reads the TRUST_PROXY "%s" as %j', (value, expected) => {
    expect(loadConfig({ DATABASE_URL, TRUST_PROXY: value }).trustProxy).toBe(expected);
  });

  it('requires MAIL_FROM when SMTP_URL is set', () => {
    const environment = { DATABASE_URL, SMTP_URL: 'smtps://mail.example.org' };

    expect(() => loadConfig(environment)).toThrow('MAIL_FROM is required');
  });

  it('names every invalid variable in one message', () => {
    expect(() => loadConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL.*PORT/);
  });

  it('omits the password in an invalid URL from the message', () => {
    const environment = { DATABASE_URL: 'mysql://admin:secret-value@db.example.org' };

    expect(() => loadConfig(environment)).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('secret-value') }),
    );
  });
});

describe('DATABASE_URL with NODE_ENV=production', () => {
  it.each([
    'postgres://db.example.org/conferwell',
    'postgres://db.example.org/conferwell?sslmode=',
    'postgres://localhost.example.org/conferwell',
    'postgres://localhost/conferwell?host=db.example.org',
  ])('requires sslmode in %s', (databaseUrl) => {
    const environment = { NODE_ENV: 'production', DATABASE_URL: databaseUrl };

    expect(() => loadConfig(environment)).toThrow(/DATABASE_URL.*sslmode/);
  });

  it.each([
    'postgres://db.example.org/conferwell?sslmode=verify-full',
    'postgres://db.example.org/conferwell?sslmode=disable',
    'postgres://localhost:5432/conferwell',
    'postgres://127.0.0.1/conferwell',
    'postgres://[::1]/conferwell',
    'postgres:///conferwell?host=/var/run/postgresql',
  ])('accepts %s', (databaseUrl) => {
    const environment = { NODE_ENV: 'production', DATABASE_URL: databaseUrl };

    expect(loadConfig(environment)).toMatchObject({ databaseUrl });
  });
});
