# From the repository root: docker compose --env-file .env -f deploy/compose.yaml up --build -d
name: kroplik

x-server: &server
  build: { context: .., dockerfile: deploy/Dockerfile, target: server }
  env_file: ../.env
  environment:
    DATABASE_URL: postgresql://kroplik:${POSTGRES_PASSWORD:?Set it in .env}@postgres:5432/kroplik
    REDIS_URL: redis://redis:6379/0
    API_HOST: 0.0.0.0
    API_PORT: 8000
    # The API publishes no port, so only the containers of this file reach it.
    TRUSTED_PROXY_ADDRESSES: '*'
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }
  restart: unless-stopped

services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: kroplik
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes: ['postgres-data:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=kroplik]
      interval: 5s
      retries: 12
    restart: unless-stopped

  redis:
    image: redis:7
    restart: unless-stopped

  migrate:
    <<: *server
    command: [migrate]
    depends_on:
      postgres: { condition: service_healthy }
    restart: 'no'

  api:
    <<: *server
    command: [serve]
    volumes: ['./secrets:/run/secrets:ro']
    stop_grace_period: 15s

  worker:
    <<: *server
    command: [worker]

  beat:
    <<: *server
    command: [beat, --schedule-path, /home/kroplik/schedule]
    volumes: ['beat-schedule:/home/kroplik']

  web:
    build: { context: .., dockerfile: deploy/Dockerfile, target: web }
    ports: ['80:80', '443:443']
    volumes: ['./tls:/etc/kroplik/tls:ro']
    depends_on:
      # nginx resolves the API's address once, at start.
      api: { condition: service_started, restart: true }
    restart: unless-stopped

volumes:
  beat-schedule:
  postgres-data:
