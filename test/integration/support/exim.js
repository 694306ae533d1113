import { chown, readdir, readFile, writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import { simpleParser } from "mailparser";
import { findFreePort, LOOPBACK, runProgram, startDaemon } from "./programs.js";

const HOST_NAME = "relay.internal.test";
const USER_NAME = "tendbook@internal.test";
const PASSWORD = "p@ss/word#1 100%";

const NOBODY = { uid: 65534, gid: 65534 };

// The only router leads to the only transport, which writes to a directory. Nothing can leave.
const buildConfig = ({ directory, uid, gid, ports }) => `
exim_user = ${uid}
exim_group = ${gid}
deliver_drop_privilege = true
keep_environment =
primary_hostname = ${HOST_NAME}
spool_directory = ${directory}/spool
log_file_path = ${directory}/%slog
local_interfaces = ${LOOPBACK}
tls_on_connect_ports = ${ports.smtps}
tls_certificate = ${directory}/certificate.pem
tls_privatekey = ${directory}/key.pem
auth_advertise_hosts = \${if def:tls_in_cipher {*}{}}
acl_smtp_rcpt = check_recipient

begin acl
check_recipient:
  deny !authenticated = *
       message = 530 5.7.0 Authentication required
  deny local_parts = ^unknown
       message = 550 5.1.1 <$local_part@$domain> is unknown at $primary_hostname [$received_ip_address]
  defer local_parts = ^greylisted
       message = 451 4.7.1 Greylisted
  accept

begin routers
everything:
  driver = accept
  transport = to_directory

begin transports
to_directory:
  driver = appendfile
  directory = ${directory}/mail
  maildir_format
  envelope_to_add
  user = ${uid}
  group = ${gid}

begin authenticators
plain:
  driver = plaintext
  public_name = PLAIN
  server_condition = \${if and {{eq{$auth2}{${USER_NAME}}}{eq{$auth3}{${PASSWORD}}}}}
`;

const createCertificate = (directory) => {
  const request = "req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem";
  const names = ["-subj", `/CN=${HOST_NAME}`, "-addext", `subjectAltName=IP:${LOOPBACK}`];
  return runProgram("openssl", [...request.split(" "), ...names], { cwd: directory });
};

const readMaildir = async (directory) => {
  const names = await readdir(directory).catch((error) => {
    if (error.code === "ENOENT") return [];
    throw error;
  });
  const readMail = async (name) => simpleParser(await readFile(path.join(directory, name)));
  return Promise.all(names.sort().map(readMail));
};

/** Starts Exim in `directory`, without privileges. It takes mail only over TLS, with a password. */
export const startExim = async (directory) => {
  const { uid, gid } = userInfo().uid === 0 ? NOBODY : userInfo();
  const ports = { smtp: await findFreePort(), smtps: await findFreePort() };
  const configPath = path.join(directory, "exim.conf");
  await writeFile(configPath, buildConfig({ directory, uid, gid, ports }));
  await createCertificate(directory);
  for (const name of [".", "key.pem"]) await chown(path.join(directory, name), uid, gid);
  const args = ["-C", configPath, "-bdf", "-oX", `${ports.smtp}:${ports.smtps}`];
  const options = { port: ports.smtp, cwd: directory, uid, gid };

  return {
    certificatePath: path.join(directory, "certificate.pem"),
    getUrl: (protocol, password = PASSWORD) => {
      const credentials = [USER_NAME, password].map(encodeURIComponent).join(":");
      return `${protocol}://${credentials}@${LOOPBACK}:${ports[protocol]}`;
    },
    listMailsTo: async (address) =>
      (await readMaildir(path.join(directory, "mail/new"))).filter(
        ({ headers }) => headers.get("envelope-to") === address,
      ),
    stop: await startDaemon("exim4", args, options),
  };
};
