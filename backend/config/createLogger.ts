import winston, { type Logger } from 'winston';

const { combine, printf, timestamp } = winston.format;

/** Logs to standard error. Standard output is for the address and sign-in codes. */
export const createLogger = (): Logger =>
  winston.createLogger({
    format: combine(
      timestamp(),
      printf(
        (line) =>
          `${String(line.timestamp)} ${line.level}: ${String(line.message)}`,
      ),
    ),
    transports: new winston.transports.Console({
      stderrLevels: ['error', 'warn', 'info'],
    }),
  });
